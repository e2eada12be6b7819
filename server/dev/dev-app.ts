import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import { createApp } from '../src/app.ts';
import type { AppContext } from '../src/context.ts';
import { handleError } from '../src/http/error-handler.ts';
import { ApiError } from '../src/http/errors.ts';
import { parseInput } from '../src/http/parse-input.ts';
import { phoneSchema } from '../src/http/schemas.ts';
import type { FakeSmsGateway } from './FakeSmsGateway.ts';

const smsQuerySchema = z.object({ phone: phoneSchema });

/** The API with CORS for the browser preview, and `GET /dev/sms?phone=` for the latest code. */
export function createDevApp(
  context: AppContext & { smsGateway: FakeSmsGateway },
): Express {
  const api = createApp(context);
  // Not mounted as a sub-application, which would inherit this one's settings.
  return express()
    .use(cors({ exposedHeaders: ['Content-Disposition'], maxAge: 3600 }))
    .get('/dev/sms', (request, response) => {
      const { phone } = parseInput(smsQuerySchema, request.query);
      const code = context.smsGateway.findLatestCode(phone);
      if (!code) throw new ApiError('not_found', 'phone was sent no code');
      response.set('Cache-Control', 'no-store').json({ code });
    })
    .use((request, response) => api(request, response))
    .use(handleError);
}
