import { formatQrLink, getLinkPath, parseQrLink, type QrLink } from '@/lib/qr/links';
import { buildId, WORKSPACE_ID } from '@/tests/factories';

const targetId = 'abcdef00-0000-4000-8000-000000000001';
const link: QrLink = { type: 'record', workspaceId: WORKSPACE_ID, targetId };

describe('formatQrLink', () => {
  it.each(['record', 'start'] as const)('formats a %s link', (type) => {
    expect(formatQrLink({ ...link, type })).toBe(`bp://${type}/${WORKSPACE_ID}/${targetId}`);
  });
});

describe('parseQrLink', () => {
  it.each(['record', 'start'] as const)('parses a %s link', (type) => {
    expect(parseQrLink(`bp://${type}/${WORKSPACE_ID}/${targetId}`)).toEqual({ ...link, type });
  });

  it('ignores case and surrounding whitespace', () => {
    expect(parseQrLink(` ${formatQrLink(link).toUpperCase()}\n`)).toEqual(link);
  });

  it.each([
    '012345',
    targetId,
    `bp://record/${WORKSPACE_ID}`,
    `bp://settings/${WORKSPACE_ID}/${targetId}`,
    `bp://record/${WORKSPACE_ID}/${targetId}/edit`,
    `https://example.com/record/${WORKSPACE_ID}/${targetId}`,
  ])('treats %s as a plain value', (code) => {
    expect(parseQrLink(code)).toBeUndefined();
  });
});

describe('getLinkPath', () => {
  it('returns the target in the open workspace', () => {
    expect(getLinkPath(link, WORKSPACE_ID)).toBe(`/records/${targetId}`);
  });

  it('returns the link route for another workspace', () => {
    expect(getLinkPath(link, buildId(99))).toBe(`/record/${WORKSPACE_ID}/${targetId}`);
  });
});
