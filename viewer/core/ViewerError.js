/** `reason` is 'interrupted', 'tooLarge', 'encrypted' or 'empty'. Other errors mean 'damaged'. */
export class ViewerError extends Error {
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}
