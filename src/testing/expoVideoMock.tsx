export {}; // TO BE WRITTEN
