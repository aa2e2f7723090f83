import { once } from 'node:events';
import { createServer } from 'node:http';

import { waitUntil } from '../../../test/sync/support/waitUntil';
import { loadVastAd } from './loadVastAd';

const NO_RESPONSE = Symbol('no response');

let server;
let origin;
let documents;
let pings;

beforeEach(async () => {
  const ownDocuments = (documents = {});
  const ownPings = (pings = []);
  server = createServer((request, response) => {
    const [path] = request.url.split('?');
    if (path.startsWith('/ping/')) ownPings.push(request.url.slice('/ping/'.length));
    const document = ownDocuments[path];
    if (document === NO_RESPONSE) return;
    response.writeHead(document === undefined ? 404 : 200).end(document);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function buildMediaFile({
  name = 'ad.mp4',
  type = 'video/mp4',
  width = 720,
  attributes = '',
} = {}) {
  return `<MediaFile delivery="progressive" type="${type}" width="${width}" ${attributes}>
    <![CDATA[${origin}/${name}]]></MediaFile>`;
}

function buildTracking(owner, events) {
  const elements = events.map(
    (event) =>
      `<Tracking event="${event}" offset="00:00:06">${origin}/ping/${owner}-${event}</Tracking>`,
  );
  return `<TrackingEvents>${elements.join('')}</TrackingEvents>`;
}

function buildInline({ mediaFiles = buildMediaFile(), attributes = '', events = [] } = {}) {
  return `<?xml version="1.0"?><VAST version="4.2"><Ad><InLine>
    <Impression><![CDATA[${origin}/ping/inline-impression]]></Impression>
    <Error><![CDATA[${origin}/ping/inline-error-[ERRORCODE]]]></Error>
    <Creatives><Creative><CompanionAds/></Creative><Creative><Linear ${attributes}>
      <Duration>00:00:20.000</Duration>${buildTracking('inline', events)}
      <MediaFiles>${mediaFiles}</MediaFiles>
    </Linear></Creative></Creatives></InLine></Ad></VAST>`;
}

function buildWrapper(nextPath, { attributes = '', events = [] } = {}) {
  return `<VAST version="3.0"><Ad><Wrapper ${attributes}>
    <VASTAdTagURI>${origin}${nextPath}?a=1&amp;b=2</VASTAdTagURI>
    <Impression>${origin}/ping/wrapper-impression</Impression>
    <Error>${origin}/ping/wrapper-error-[ERRORCODE]</Error>
    <Creatives><Creative><Linear>${buildTracking('wrapper', events)}</Linear></Creative></Creatives>
  </Wrapper></Ad></VAST>`;
}

function loadTag(document, timeoutMs = 20_000) {
  documents['/tag'] = document;
  return loadVastAd(`${origin}/tag`, timeoutMs);
}

async function expectPings(...expectedPings) {
  await waitUntil(() => pings.length >= expectedPings.length);
  expect([...pings].sort()).toEqual(expectedPings.sort());
}

describe('an inline ad', () => {
  it('has its video, duration and skip offset', async () => {
    const ad = await loadTag(buildInline({ attributes: 'skipoffset="25%"' }));

    expect(ad).toMatchObject({
      source: `${origin}/ad.mp4`,
      durationSeconds: 20,
      skipOffsetSeconds: 5,
    });
  });

  it('plays the plain MP4 whose width suits a phone', async () => {
    const mediaFiles = [
      buildMediaFile({ name: 'webm', type: 'video/webm' }),
      buildMediaFile({ name: 'vpaid', attributes: 'apiFramework="VPAID"' }),
      buildMediaFile({ name: 'large', width: 1920 }),
      buildMediaFile({ name: 'medium', width: 640 }),
    ].join('');

    expect((await loadTag(buildInline({ mediaFiles }))).source).toBe(`${origin}/medium`);
  });

  it('is refused with code 403 if its only video is a local file', async () => {
    const mediaFiles = '<MediaFile type="video/mp4">file:///photos/clip.mp4</MediaFile>';

    expect(await loadTag(buildInline({ mediaFiles }))).toBeUndefined();
    await expectPings('inline-error-403');
  });
});

describe('a response without an ad', () => {
  it.each([
    ['an empty body', ''],
    ['an error status', undefined],
    ['an HTML page', '<html><body>Sign in to this network</body></html>'],
    ['truncated XML', '<VAST><Ad><InLine><Impression><![CDATA[http'],
  ])('gives no ad for %s', async (_name, document) => {
    expect(await loadTag(document)).toBeUndefined();
  });

  it('gives no ad after the timeout', async () => {
    expect(await loadTag(NO_RESPONSE, 20)).toBeUndefined();
  });

  it('reports no fill with code 303', async () => {
    await loadTag(
      `<VAST version="4.2"><Error>${origin}/ping/root-error-[ERRORCODE]</Error></VAST>`,
    );

    await expectPings('root-error-303');
  });
});

describe('a wrapper', () => {
  it('is followed to its inline ad', async () => {
    documents['/inline'] = buildInline();

    expect((await loadTag(buildWrapper('/inline'))).source).toBe(`${origin}/ad.mp4`);
  });

  it('ends a loop after five wrappers, with code 302', async () => {
    expect(await loadTag(buildWrapper('/tag'))).toBeUndefined();
    await expectPings(...Array(6).fill('wrapper-error-302'));
  });

  it('can forbid a further wrapper', async () => {
    documents['/second'] = buildWrapper('/inline');
    documents['/inline'] = buildInline();
    const attributes = 'followAdditionalWrappers="false"';

    expect(await loadTag(buildWrapper('/second', { attributes }))).toBeUndefined();
  });

  it('is told with code 301 that its tag failed to load', async () => {
    await loadTag(buildWrapper('/missing'));

    await expectPings('wrapper-error-301');
  });
});

describe('tracking', () => {
  it('sends the impressions and start of the whole chain once playback begins', async () => {
    const events = ['start', 'midpoint'];
    documents['/inline'] = buildInline({ events });
    const { tracker } = await loadTag(buildWrapper('/inline', { events }));

    tracker.trackProgress(0.1);
    tracker.trackProgress(0.2);

    await expectPings('inline-impression', 'wrapper-impression', 'inline-start', 'wrapper-start');
  });

  it('sends the quartiles and progress offsets that have been passed', async () => {
    const events = ['firstQuartile', 'progress', 'midpoint', 'thirdQuartile', 'complete'];
    const { tracker } = await loadTag(buildInline({ events }));

    tracker.trackProgress(9);

    await expectPings('inline-impression', 'inline-firstQuartile', 'inline-progress');
  });

  it.each([
    ['completed', ['inline-impression', 'inline-complete']],
    ['skipped', ['inline-skip']],
    ['closed', ['inline-closeLinear']],
    ['stalled', ['inline-error-402']],
    ['failed', ['inline-error-405']],
  ])('reports the outcome %s', async (outcome, expectedPings) => {
    const { tracker } = await loadTag(buildInline({ events: ['complete', 'skip', 'closeLinear'] }));

    tracker.trackOutcome(outcome);

    await expectPings(...expectedPings);
  });

  it('fills in the cache-busting macro', async () => {
    await loadVastAd(`${origin}/ping/tag?random=[CACHEBUSTING]`);

    expect(pings).toEqual([expect.stringMatching(/^tag\?random=\d{8}$/)]);
  });
});
