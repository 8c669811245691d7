import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';
import { JwtService, TokenExpiredError } from '@nestjs/jwt';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';

/** A token names only its session, which is read on every call, so ending it stops the token. */
@Injectable()
export class AccessTokensService {
  constructor(private readonly jwt: JwtService) {}

  issueToken(sessionId: string): string {
    return this.jwt.sign(
      { sub: sessionId },
      { algorithm: ALGORITHM, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS },
    );
  }

  /** Returns the id of the session that `token` was issued to. */
  verifyToken(token: string): string {
    try {
      return this.jwt.verify<{ sub: string }>(token, { algorithms: [ALGORITHM] }).sub;
    } catch (error) {
      if (error instanceof TokenExpiredError) {
        throw new ApiError(401, {
          code: 'access_token_expired',
          message: 'The access token has expired',
        });
      }
      throw new ApiError(401, {
        code: 'access_token_invalid',
        message: 'The access token was not issued by this server',
      });
    }
  }
}
