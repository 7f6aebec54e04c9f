import { expect, test } from 'vitest';
import packed from '../../../package.json';
import server from '../../package.json';

// An installed package has no workspaces, so the root repeats what the server needs to run.
test("the package depends on exactly the server's dependencies", () => {
  expect(packed.dependencies).toEqual(server.dependencies);
});
