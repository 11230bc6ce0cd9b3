// This release of the runtime ships no types. It re-exports its common package, which has them.
declare module 'onnxruntime-node' {
  export * from 'onnxruntime-common';
}
