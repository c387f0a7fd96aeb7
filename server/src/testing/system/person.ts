import { randomUUID } from 'node:crypto';
import { Actor } from './actor';
import { authenticatorOf, type Authenticator } from './authenticator';

export const PASSWORD = 'correct horse battery staple';

/** Short, and unlike any other: specs share an installation. */
export const uniqueTag = (): string => randomUUID().slice(0, 6);

export class Person extends Actor {
  email = `sam.${uniqueTag()}@example.com`;
  password = PASSWORD;
  authenticator?: Authenticator;

  async signUp(name = 'Sam Lee'): Promise<this> {
    const body = { email: this.email, password: this.password, name };
    this.token = (await this.call('signUp', { body })).token;
    return this;
  }

  async logIn(): Promise<this> {
    const body = { email: this.email, password: this.password };
    this.token = (await this.call('logIn', { body })).token;
    return this;
  }

  /** Gives a fresh code, after setting up an authenticator if there is none. */
  async passMfa(clockOffsetMs = 0): Promise<void> {
    this.authenticator ??= authenticatorOf((await this.call('enrollMfa')).otpauthUri);
    const code = await this.authenticator.nextCode(clockOffsetMs);
    this.token = (await this.call('verifyMfa', { body: { code } })).token;
  }
}
