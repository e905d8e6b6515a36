import type { Request, Response } from 'express';
import {
  createCompletion,
  type FakeModelRequest,
  parseCompletionRequest,
} from '../dev/fake-model/protocol.js';
import { createReply } from '../dev/fake-model/replies.js';
import { waitUntil } from './wait-until.js';

type SchemaName = 'diagnosis' | 'guide';
type RecordedRequest = FakeModelRequest & Pick<Request, 'body' | 'headers'>;
type Responder = (response: Response, request: RecordedRequest) => void;

/** Sends the dev fake's "good" reply with these fields replaced. */
export function respondWithReply(overrides: object = {}): Responder {
  return (response, request) => {
    const reply = { ...createReply(request, { scenario: 'good' }), ...overrides };
    response.json(createCompletion(JSON.stringify(reply)));
  };
}

export function respondWithContent(content: string | null): Responder {
  return (response) => response.json(createCompletion(content));
}

export function respondWithStatus(status: number): Responder {
  return (response) => response.status(status).json({ error: { message: 'Fake failure' } });
}

/** The model that tests script and inspect. It is reached over HTTP, and reset after each test. */
class ScriptedModel {
  private requests: RecordedRequest[] = [];
  private responders = new Map<string, Responder[]>();
  private pauses = new Map<string, { resumed: Promise<void>; resume: () => void }>();

  handleCompletion = async ({ body, headers }: Request, response: Response) => {
    const request = { ...parseCompletionRequest(body), body, headers };
    this.requests.push(request);
    await this.pauses.get(request.schemaName)?.resumed;

    const responders = this.responders.get(request.schemaName) ?? [respondWithReply()];
    const respond = responders.length > 1 ? responders.shift() : responders[0];
    respond(response, request);
  };

  /** Uses each responder for one request, and the last one for all further requests. */
  setResponders(schemaName: SchemaName, ...responders: Responder[]) {
    this.responders.set(schemaName, responders);
  }

  setDiagnosis(overrides: object) {
    this.setResponders('diagnosis', respondWithReply(overrides));
  }

  /** Holds back replies until resume(). */
  pause(schemaName: SchemaName) {
    let resume;
    const resumed = new Promise<void>((resolve) => (resume = resolve));
    this.pauses.set(schemaName, { resumed, resume });
  }

  resume(schemaName: SchemaName) {
    this.pauses.get(schemaName)?.resume();
    this.pauses.delete(schemaName);
  }

  getRequests(schemaName: SchemaName) {
    return this.requests.filter((request) => request.schemaName === schemaName);
  }

  async waitForRequests(schemaName: SchemaName, requestCount = 1) {
    await waitUntil(() => this.getRequests(schemaName).length >= requestCount);
  }

  reset() {
    this.resume('diagnosis');
    this.resume('guide');
    this.responders.clear();
    this.requests = [];
  }
}

export const fakeModel = new ScriptedModel();
