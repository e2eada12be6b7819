import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.ts';
import type { SessionUser } from '../features/auth/sessions.ts';
import type { Access, Membership, PanelAccess } from './access.ts';
import type { ErrorCode } from './errors.ts';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteSpec {
  /** The function name in the generated client. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Without `response` and `rawContentType`, the reply is 204. */
  response?: z.ZodType;
  /** The handler writes a reply of this media type itself. */
  rawContentType?: string;
  status?: 200 | 201;
  /** Overrides the default limit of the JSON body, for example "8mb". */
  bodyLimit?: string;
  /** The refusals particular to this route. */
  errorCodes?: ErrorCode[];
}

interface RouteInput<Spec extends RouteSpec> {
  context: AppContext;
  user: Spec['access'] extends 'public' ? undefined : SessionUser;
  member: Spec['access'] extends PanelAccess ? Membership : undefined;
  params: Parsed<Spec['params']>;
  query: Parsed<Spec['query']>;
  headers: Parsed<Spec['headers']>;
  body: Parsed<Spec['body']>;
  request: Request;
  response: Response;
}

type RouteResult<Spec extends RouteSpec> = Spec['response'] extends z.ZodType
  ? z.input<Spec['response']>
  : unknown;

export interface Route extends RouteSpec {
  handler(
    input: Record<keyof RouteInput<RouteSpec>, unknown>,
  ): Promise<unknown>;
}

/** Declares a route once, for both the Express router and the OpenAPI document. */
export function defineRoute<Spec extends RouteSpec>(
  spec: Spec,
  handler: (input: RouteInput<Spec>) => Promise<RouteResult<Spec>>,
): Route {
  return { ...spec, handler: handler as Route['handler'] };
}
