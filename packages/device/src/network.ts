/** Only a hint: being online means that our server answered. */
export interface Network {
  /** Returns the function that stops listening. */
  onChange(listener: (connected: boolean) => void): () => void;
}
