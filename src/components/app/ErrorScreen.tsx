export { ErrorBoundary as ErrorScreen } from 'expo-router'; // TO BE WRITTEN
