export interface MediaCache {} // TO BE WRITTEN
