/** `reason` is a key of `PROBLEMS` in the app's FileStates.js. Other errors mean 'damaged'. */
export class ViewerError extends Error {
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}
