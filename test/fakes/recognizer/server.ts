import { createHash } from 'node:crypto';

import { MAX_PRICE_MINOR, productSuggestionSchema, type ProductSuggestion } from '@snaptill/domain';
import express, { type Response } from 'express';
import { z } from 'zod';

import { startHttpServer, type FakeServer } from '../startHttpServer';
import { RECOGNIZER_MODES, type RecognizerMode } from './client';
import { getSuggestion } from './suggestions';

const JPEG_URL_PREFIX = 'data:image/jpeg;base64,';

const modeSchema = z.object({ mode: z.enum(RECOGNIZER_MODES) });
const photoSchema = z.object({ photoBase64: z.string() });
const photoBehaviorSchema = modeSchema.extend({ suggestion: productSuggestionSchema.optional() });

const contentSchema = z.tuple([
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({
    type: z.literal('image_url'),
    image_url: z.object({ url: z.string().startsWith(JPEG_URL_PREFIX) }),
  }),
]);
const completionRequestSchema = z.object({
  model: z.string().min(1),
  messages: z.tuple([z.object({ role: z.literal('user'), content: contentSchema })]),
  response_format: z.object({ type: z.literal('json_schema') }),
});

function hashPhoto(photoBase64: string): string {
  return createHash('sha256').update(photoBase64, 'base64').digest('hex');
}

function sendReply(response: Response, mode: RecognizerMode, suggestion: ProductSuggestion): void {
  const sendContent = (content: string): void => {
    response.json({
      choices: [{ finish_reason: 'stop', message: { role: 'assistant', content } }],
    });
  };
  const sendProduct = (overrides: object): void =>
    sendContent(JSON.stringify({ isProduct: true, ...suggestion, ...overrides }));
  const sendError = (code: number, message: string): void => {
    response.status(code).json({ error: { code, message } });
  };

  switch (mode) {
    case 'succeed':
      return sendProduct({});
    case 'no_product':
      return sendProduct({ isProduct: false });
    case 'price_out_of_range':
      return sendProduct({ priceMinor: MAX_PRICE_MINOR + 1 });
    case 'invalid_json':
      return sendContent('This appears to be {a product');
    case 'overloaded':
      return sendError(503, 'queue is full');
    case 'fail':
      return sendError(500, 'inference failed');
    case 'timeout':
      // The response stays open until the caller aborts the request.
      return;
  }
}

/** Starts a chat-completions server at `${url}/v1`. It runs no model. */
export function startFakeRecognizer({ port }: { port: number }): Promise<FakeServer> {
  let defaultMode: RecognizerMode = 'succeed';
  let requestCount = 0;
  const behaviorsByPhoto = new Map<string, z.infer<typeof photoBehaviorSchema>>();
  const promptsByPhoto = new Map<string, string[]>();

  const app = express().use(express.json({ limit: '10mb' }));

  app.post('/v1/chat/completions', (request, response) => {
    const [{ text }, image] = completionRequestSchema.parse(request.body).messages[0].content;
    const photoHash = hashPhoto(image.image_url.url.slice(JPEG_URL_PREFIX.length));
    promptsByPhoto.set(photoHash, [...(promptsByPhoto.get(photoHash) ?? []), text]);

    const behavior = behaviorsByPhoto.get(photoHash);
    const suggestion = behavior?.suggestion ?? getSuggestion(requestCount++);
    sendReply(response, behavior?.mode ?? defaultMode, suggestion);
  });

  app.get('/control/mode', (_request, response) => response.json(defaultMode));
  app.post('/control/mode', (request, response) => {
    defaultMode = modeSchema.parse(request.body).mode;
    response.json(null);
  });
  app.post('/control/photo', (request, response) => {
    const photoHash = hashPhoto(photoSchema.parse(request.body).photoBase64);
    behaviorsByPhoto.set(photoHash, photoBehaviorSchema.parse(request.body));
    response.json(null);
  });
  app.post('/control/prompts', (request, response) => {
    const photoHash = hashPhoto(photoSchema.parse(request.body).photoBase64);
    response.json(promptsByPhoto.get(photoHash) ?? []);
  });

  return startHttpServer(app, port);
}
