import { routes } from '@multiservice/domain';
import { expect } from 'vitest';
import { multiservice, temporaryFolder } from '../operator/testing';
import { expectCleanAudit, startWorld, testOnPostgres } from '../testing';

testOnPostgres('the operator pays out what an erased account left, once', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  await world.topUp(customer, 70_000);
  const { receiptCode } = await customer.call(routes.requestDeletion);
  await world.decide(customer, 'deletion');
  const settings = { DATABASE_URL: world.database.url, DATA_DIR: temporaryFolder() };
  const run = (command: string) => multiservice(settings, 'deletion', command, receiptCode).ended;

  expect((await run('status')).output).toContain('Erased on 2027-03-01, with 70,000 VND left.');
  expect(await run('pay-out')).toEqual({ code: 0, output: expect.stringContaining('70,000 VND') });
  expect(await run('pay-out')).toEqual({
    code: 1,
    output: expect.stringContaining('already paid'),
  });
  expect(await expectCleanAudit(world)).toMatchObject({ balancesVnd: 0, payoutsVnd: 70_000 });
});
