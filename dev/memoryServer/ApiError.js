/** An error reply with the real server's body: `{ code, detail }`. */
export class ApiError extends Error {
  constructor(status, code, detail) {
    super(detail);
    this.status = status;
    this.code = code;
  }

  toResponse() {
    return Response.json({ code: this.code, detail: this.message }, { status: this.status });
  }
}
