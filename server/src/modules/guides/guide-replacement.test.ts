import { describe, expect, it } from 'vitest';
import {
  createScanWithGuide,
  createTestBike,
  createTestUser,
  fakeModel,
  getScan,
  setUpTestServer,
  updateFirstStep,
} from '../../../test/index.js';

setUpTestServer();

describe('moving a scan', () => {
  it('keeps the guide and its progress when the guide fits the new bike', async () => {
    const user = await createTestUser({ bike: { brakeType: 'disc' } });
    const bikeId = await createTestBike(user, { brakeType: 'rim' });
    const { id, guide } = await createScanWithGuide(user);
    const { body: guideWithProgress } = await updateFirstStep(user, guide).expect(200);

    const response = await user.api.patch(`/scans/${id}`).send({ bikeId }).expect(200);

    expect(response.body.guide).toEqual(guideWithProgress);
  });

  it('replaces a disc pad guide when the new bike has rim brakes', async () => {
    const user = await createTestUser({ bike: { brakeType: 'disc' } });
    const bikeId = await createTestBike(user, { brakeType: 'rim' });
    fakeModel.setDiagnosis({ wearScore: 85, procedureId: 'replace_disc_pads' });
    const { id } = await createScanWithGuide(user, {
      component: 'brake_pads',
      wheelPosition: 'rear',
    });

    const response = await user.api.patch(`/scans/${id}`).send({ bikeId }).expect(200);

    expect(response.body.guide).toMatchObject({ procedureId: 'replace_rim_pads', version: 2 });
  });
});

describe('updating a bike', () => {
  it('replaces a chain guide when driveType becomes belt', async () => {
    const user = await createTestUser();
    const { id } = await createScanWithGuide(user);

    await user.api.patch(`/bikes/${user.bikeId}`).send({ driveType: 'belt' }).expect(200);

    expect((await getScan(user, id)).guide.procedureId).toBe('inspect_belt');
  });

  it('keeps a guide that does not depend on the changed field', async () => {
    const user = await createTestUser();
    const { id, guide } = await createScanWithGuide(user, { component: 'tire_front' });

    await user.api.patch(`/bikes/${user.bikeId}`).send({ driveType: 'belt' }).expect(200);

    expect((await getScan(user, id)).guide).toEqual(guide);
  });

  it('keeps the guides of other bikes', async () => {
    const user = await createTestUser();
    const otherBikeId = await createTestBike(user);
    const { id, guide } = await createScanWithGuide(user);

    await user.api.patch(`/bikes/${otherBikeId}`).send({ driveType: 'belt' }).expect(200);

    expect((await getScan(user, id)).guide).toEqual(guide);
  });
});
