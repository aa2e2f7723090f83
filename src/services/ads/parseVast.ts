import { XMLParser } from 'fast-xml-parser';

/** One `Tracking` element. `offset` is set for the `progress` event. */
export interface TrackingEvent {
  name: string;
  offset?: string;
  url: string;
}

export interface VastTracking {
  impressionUrls: string[];
  errorUrls: string[];
  events: TrackingEvent[];
}

export interface InlineAd {
  mediaUrl: string;
  durationSeconds: number;
  skipOffsetSeconds?: number;
}

export type VastDocument = { tracking: VastTracking } & (
  | { kind: 'inline'; ad: InlineAd }
  | { kind: 'wrapper'; tagUrl: string; allowsWrapper: boolean }
  | { kind: 'unplayable'; errorCode: number }
);

export const VAST_ERROR_CODES = {
  xmlParsing: 100,
  schema: 101,
  wrapperTimeout: 301,
  wrapperLimit: 302,
  noAd: 303,
  mediaTimeout: 402,
  unsupportedMedia: 403,
  mediaNotDisplayable: 405,
};

/** Sharp on a phone, and quick to start on a mobile connection. */
const PREFERRED_MEDIA_WIDTH = 720;

type XmlElement = Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Returns the descendants of `parent` at `path`, such as `Creatives/Creative`. */
function findElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path.split('/')) {
    elements = elements.flatMap((element) => (element[name] ?? []) as XmlElement[]);
  }
  return elements;
}

function getAttribute(element: XmlElement | undefined, name: string): string | undefined {
  return element?.[`@${name}`] as string | undefined;
}

function getText(element: XmlElement | undefined): string {
  return String(element?.['#text'] ?? '').trim();
}

/** Drops other schemes, so that an ad cannot make the app open a local file. */
function hasHttpUrl(element: XmlElement): boolean {
  return /^https?:\/\//i.test(getText(element));
}

function findUrls(parent: XmlElement | undefined, path: string): string[] {
  return findElements(parent, path).filter(hasHttpUrl).map(getText);
}

/** Parses `HH:MM:SS[.mmm]`, or a percentage of `durationSeconds`, into seconds. */
export function parseOffset(text: string | undefined, durationSeconds: number): number | undefined {
  const percent = text?.match(/^(\d+(?:\.\d+)?)%$/)?.[1];
  if (percent) return (Number(percent) / 100) * durationSeconds;
  const time = text?.match(/^(\d+):(\d+):(\d+(?:\.\d+)?)$/);
  return time ? Number(time[1]) * 3600 + Number(time[2]) * 60 + Number(time[3]) : undefined;
}

function readTracking(parent: XmlElement | undefined, linear?: XmlElement): VastTracking {
  return {
    impressionUrls: findUrls(parent, 'Impression'),
    errorUrls: findUrls(parent, 'Error'),
    events: findElements(linear, 'TrackingEvents/Tracking')
      .filter(hasHttpUrl)
      .map((element) => ({
        name: getAttribute(element, 'event') ?? '',
        offset: getAttribute(element, 'offset'),
        url: getText(element),
      })),
  };
}

function findMediaFile(linear: XmlElement | undefined): XmlElement | undefined {
  const getWidthDistance = (file: XmlElement): number =>
    Math.abs((Number(getAttribute(file, 'width')) || 0) - PREFERRED_MEDIA_WIDTH);
  return findElements(linear, 'MediaFiles/MediaFile')
    .filter(
      (file) =>
        hasHttpUrl(file) &&
        getAttribute(file, 'type') === 'video/mp4' &&
        getAttribute(file, 'delivery') !== 'streaming' &&
        !getAttribute(file, 'apiFramework'),
    )
    .sort((left, right) => getWidthDistance(left) - getWidthDistance(right))[0];
}

function readInline(inline: XmlElement): VastDocument {
  const [linear] = findElements(inline, 'Creatives/Creative/Linear');
  const tracking = readTracking(inline, linear);
  const mediaFile = findMediaFile(linear);
  if (!mediaFile) return buildUnplayable(VAST_ERROR_CODES.unsupportedMedia, tracking);

  const durationSeconds = parseOffset(getText(findElements(linear, 'Duration')[0]), 0);
  if (!durationSeconds) return buildUnplayable(VAST_ERROR_CODES.schema, tracking);

  const skipOffsetSeconds = parseOffset(getAttribute(linear, 'skipoffset'), durationSeconds);
  const ad = { mediaUrl: getText(mediaFile), durationSeconds, skipOffsetSeconds };
  return { kind: 'inline', ad, tracking };
}

function readWrapper(wrapper: XmlElement): VastDocument {
  const tracking = readTracking(wrapper, findElements(wrapper, 'Creatives/Creative/Linear')[0]);
  const [tagUrl] = findUrls(wrapper, 'VASTAdTagURI');
  if (!tagUrl) return buildUnplayable(VAST_ERROR_CODES.schema, tracking);

  const followsWrappers = getAttribute(wrapper, 'followAdditionalWrappers');
  const allowsWrapper = followsWrappers !== 'false' && followsWrappers !== '0';
  return { kind: 'wrapper', tagUrl, allowsWrapper, tracking };
}

export function buildUnplayable(
  errorCode: number,
  tracking = readTracking(undefined),
): VastDocument {
  return { kind: 'unplayable', errorCode, tracking };
}

/** Reads the first ad of a VAST 2, 3 or 4 response. An empty `xml` means that there is no ad. */
export function parseVast(xml: string): VastDocument {
  if (xml.trim() === '') return buildUnplayable(VAST_ERROR_CODES.noAd);

  let root: XmlElement | undefined;
  try {
    [root] = findElements(parser.parse(xml) as XmlElement, 'VAST');
  } catch {
    return buildUnplayable(VAST_ERROR_CODES.xmlParsing);
  }
  if (!root) return buildUnplayable(VAST_ERROR_CODES.xmlParsing);

  const [ad] = findElements(root, 'Ad');
  const [inline] = findElements(ad, 'InLine');
  if (inline) return readInline(inline);
  const [wrapper] = findElements(ad, 'Wrapper');
  if (wrapper) return readWrapper(wrapper);
  return buildUnplayable(VAST_ERROR_CODES.noAd, readTracking(root));
}
