// The package documents per-component imports, but declares types for its root only.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
