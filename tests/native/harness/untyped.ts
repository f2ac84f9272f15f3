/** What crosses to native code, or comes from a generated file. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read these freely
export type Untyped = any;
