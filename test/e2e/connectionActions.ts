import type { Device } from './harness';

export function getConsentButton({ page }: Device, name: 'Allow' | 'Deny') {
  return page.frameLocator('iframe').getByRole('button', { name });
}
