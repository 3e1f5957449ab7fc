/** A failure that the developer can fix, so its message is printed without a stack trace. */
export class DevError extends Error {}
