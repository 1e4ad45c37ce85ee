import { buildPoster } from '@/lib/public-forms/poster';

it('prints markup in the names as text', async () => {
  const link = { url: 'https://forms.example.com/f/1', label: '<b>Lobby</b>' };

  const poster = await buildPoster({ workspaceName: '<b>Works</b>', processName: '<b>Fault</b>', link });

  expect(poster).toContain('&lt;b&gt;Lobby&lt;/b&gt;');
  expect(poster).not.toContain('<b>');
});
