import type { Guide } from '../src/modules/guides/guides.schemas.js';
import type { TestUser } from './test-user.js';

/** Sets the completion of the guide's first step. Returns the request. */
export function updateFirstStep(user: TestUser, guide: Guide, fields: object = {}) {
  const step = {
    id: guide.steps[0].id,
    done: true,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
  return user.api.patch(`/guides/${guide.id}/steps`).send({ steps: [step] });
}
