import { Refusal, statusOf } from '@hqms/domain/errors';
import type { Tokens } from '@hqms/domain/people';
import { exchange } from './exchange';
import { isUnreachable } from './failure';
import type { HttpRequest, Transport } from './transport';

export interface ClientEvents {
  /** Must store the pair before it resolves, since its first use voids the old one. */
  onTokens: (tokens: Tokens) => Promise<void>;
  onSignInEnded: () => void;
  onReachable: (reachable: boolean) => void;
}

const isUnauthorised = (error: unknown): boolean => error instanceof Refusal && statusOf(error.code) === 401;

/** The requests of one sign-in. It holds its own tokens, so nothing can leave under the next user's name. */
export class ApiClient {
  private refreshing: Promise<void> | null = null;
  private closed = false;

  constructor(
    private readonly transport: Transport,
    private readonly server: string,
    private tokens: Tokens,
    private readonly events: ClientEvents,
  ) {}

  async request<T>(request: HttpRequest): Promise<T> {
    try {
      const reply = await this.withRefresh<T>(request);
      if (!this.closed) this.events.onReachable(true);
      return reply;
    } catch (error) {
      if (!this.closed) this.events.onReachable(!isUnreachable(error));
      throw error;
    }
  }

  close(): void {
    this.closed = true;
  }

  /** Closes, and ends the sign-in on the server too if that can be reached. */
  async revoke(): Promise<void> {
    this.close();
    await this.send({ method: 'DELETE', path: '/auth/session' }, this.tokens).catch(() => undefined);
  }

  private send<T>(request: HttpRequest, { accessToken }: Tokens): Promise<T> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return exchange<T>(this.transport, this.server, { ...request, headers });
  }

  private async withRefresh<T>(request: HttpRequest): Promise<T> {
    this.requireOpen();
    const used = this.tokens;
    try {
      return await this.send<T>(request, used);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    this.requireOpen();
    if (this.tokens === used) {
      this.refreshing ??= this.refresh(request.headers?.Background).finally(() => (this.refreshing = null));
      await this.refreshing;
    }
    return this.send<T>(request, this.tokens);
  }

  private async refresh(background: string | undefined): Promise<void> {
    try {
      const { accessToken, refreshToken } = await exchange<Tokens>(this.transport, this.server, {
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: this.tokens.refreshToken },
        headers: background ? { Background: background } : undefined,
      });
      this.requireOpen();
      await this.events.onTokens({ accessToken, refreshToken });
      this.tokens = { accessToken, refreshToken };
    } catch (error) {
      if (isUnauthorised(error) && !this.closed) this.events.onSignInEnded();
      throw error;
    }
  }

  private requireOpen(): void {
    if (this.closed) throw new Refusal('signInRequired');
  }
}
