import type { PermissionSource, PermissionStatus } from '@/adapters/permission';

export class FakePermission implements PermissionSource {
  permission: PermissionStatus = 'granted';
  /** What the visitor chooses in the system prompt. */
  promptResult: PermissionStatus = 'granted';

  getPermission = async () => this.permission;

  requestPermission = jest.fn(async () => {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  });
}
