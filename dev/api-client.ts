type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Calls the backend over HTTP, for the seed data and the tests. The verb methods reject unless the status is 2xx. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async sendRequest<Body>(method: HttpMethod, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const response = await fetch(new URL(path, this.baseUrl), {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      redirect: 'manual',
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: (await (isJson ? response.json() : response.text())) as Body,
    };
  }

  get = <Body>(path: string) => this.fetchBody<Body>('GET', path);
  post = <Body>(path: string, body?: unknown) => this.fetchBody<Body>('POST', path, body);
  put = <Body>(path: string, body?: unknown) => this.fetchBody<Body>('PUT', path, body);
  patch = <Body>(path: string, body?: unknown) => this.fetchBody<Body>('PATCH', path, body);
  delete = <Body>(path: string, body?: unknown) => this.fetchBody<Body>('DELETE', path, body);

  private async fetchBody<Body>(method: HttpMethod, path: string, requestBody?: unknown): Promise<Body> {
    const { status, body } = await this.sendRequest<Body>(method, path, requestBody);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
