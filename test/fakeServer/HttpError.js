export class HttpError extends Error {
  constructor(status, code, message = `Request refused with code ${code}`) {
    super(message);
    this.status = status;
    this.code = code;
  }

  toResponse() {
    return Response.json({ code: this.code, message: this.message }, { status: this.status });
  }
}
