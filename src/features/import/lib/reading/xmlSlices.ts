import { XMLParser } from 'fast-xml-parser';

import { MAX_DEPTH, Refusal } from './refusal';

export type Attributes = Record<string, string | undefined>;

/** Names have no prefix. One run of text may come in several calls, with its entities as written. */
export interface XmlListener {
  open(name: string, parent: string | undefined, attributes?: Attributes): void;
  text(text: string, name: string): void;
  close(name: string, parent: string | undefined): void;
}

type XmlNode = Record<string, unknown>;

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
const MAX_TAG_CHARS = 256 * 1024;
const COMMENT_OR_CDATA = /<!--([^]*?)(-->|$)|<!\[CDATA\[([^]*?)(\]\]>|$)/g;
const WHOLE_TAG = /^<(?:[^"'>]|"[^"]*"|'[^']*')*>/;
// Most of a recorded file is heights, sensor readings and indentation, which cost more to parse than to drop.
const UNUSED =
  /<(ele|speed|course|[hvp]dop|sat|gx:value|gx:angles)>[^<]*<\/\1>|<extensions>(?:[^<]*<(?!\/?extensions))*[^<]*<\/extensions>/g;
const INDENTATION = />\s+</g;

// A GPX point with only a time is one tag to the parser this way, not four.
const TIMED_POINT =
  /(<trkpt [^<>]*["'])><time>([^<>"]{0,64})<\/time><\/trkpt>/g;
/** The attribute that then holds the time. XML allows no such name, so no file has its own. */
export const FOLDED_TIME = '#time';

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  ignoreDeclaration: true,
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: MAX_DEPTH,
});
const labelParser = new XMLParser({ parseTagValue: false, htmlEntities: true });

/** Resolves XML's own escapes, such as `&amp;`. The file's entities stay as written. */
export function unescapeXml(text: string): string {
  if (!text.includes('&')) return text;
  return labelParser.parse(`<label>${text}</label>`).label;
}

const TRACK_ROOT = /<(\w+:)?(gpx|kml)\b/;

function parse(xml: string, hasRoot: boolean): XmlNode[] {
  try {
    return parser.parse(xml);
  } catch (error) {
    if (!hasRoot && !TRACK_ROOT.test(xml)) throw new Refusal('otherFormat');
    const tooDeep = /nested tags/.test((error as Error).message);
    throw new Refusal(tooDeep ? 'tooDeep' : 'damaged');
  }
}

/**
 * Feeds fast-xml-parser a document in slices, so that no tree of the whole is ever built.
 * Each slice begins with the tags still open, and ends with a marker that shows which now are.
 */
export class XmlSlices {
  private readonly path: string[] = [];
  private carried = '';
  private reopenedCount = 0;
  private hasRoot = false;

  constructor(private readonly listener: XmlListener) {}

  write(slice: string): void {
    const xml = this.takeWholeTags(this.carried + slice)
      .replace(UNUSED, '')
      .replace(INDENTATION, '><')
      .replace(TIMED_POINT, `$1 ${FOLDED_TIME}="$2"/>`);
    const reopened = this.path.map((name) => `<${name}>`).join('');
    this.reopenedCount = this.path.length;
    this.walk(parse(`${reopened}${xml}<cut/>`, this.hasRoot), true);
  }

  end(): void {
    if (
      this.path.length > 0 ||
      (!this.hasRoot && TRACK_ROOT.test(this.carried))
    )
      throw new Refusal('cutOff');
    if (!this.hasRoot) throw new Refusal('otherFormat');
  }

  /** Drops comments, turns CDATA into text, and carries over whatever the slice cut in two. */
  private takeWholeTags(text: string): string {
    this.carried = '';
    const xml = text.replace(
      COMMENT_OR_CDATA,
      (_, comment?: string, commentEnd?, data = '', dataEnd?) => {
        // The last two characters may be the start of the closing mark.
        if (comment !== undefined) {
          if (!commentEnd) this.carried = `<!--${comment.slice(-2)}`;
          return ' ';
        }
        if (!dataEnd) this.carried = `<![CDATA[${data.slice(-2)}`;
        return (dataEnd ? data : data.slice(0, -2))
          .replaceAll('&', '&amp;')
          .replaceAll('<', '&lt;');
      }
    );
    const lastTagAt = xml.lastIndexOf('<');
    if (lastTagAt < 0 || WHOLE_TAG.test(xml.slice(lastTagAt))) return xml;
    this.carried = xml.slice(lastTagAt) + this.carried;
    if (this.carried.length > MAX_TAG_CHARS)
      throw new Refusal(this.hasRoot ? 'damaged' : 'otherFormat');
    return xml.slice(0, lastTagAt);
  }

  private walk(nodes: XmlNode[], endsAtMarker: boolean): void {
    const { path, listener } = this;
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      let name = '';
      for (name in node) if (name !== ATTRIBUTES_KEY) break;
      if (name === TEXT_KEY) {
        listener.text(node[name] as string, path[path.length - 1]);
        continue;
      }
      const children = node[name] as XmlNode[];
      const staysOpen = endsAtMarker && index === nodes.length - 1;
      if (staysOpen && children.length === 0) return;

      if (this.reopenedCount > 0) this.reopenedCount--;
      else this.open(name, node[ATTRIBUTES_KEY] as Attributes | undefined);
      this.walk(children, staysOpen);
      if (!staysOpen) listener.close(path.pop()!, path[path.length - 1]);
    }
  }

  private open(name: string, attributes?: Attributes): void {
    const { path } = this;
    if (path.length === 0 && this.hasRoot) throw new Refusal('damaged');
    this.hasRoot = true;
    this.listener.open(name, path[path.length - 1], attributes);
    path.push(name);
  }
}
