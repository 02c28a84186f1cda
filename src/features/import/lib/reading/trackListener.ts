import type { ImportFormat } from '../storing/importStore';
import { MAX_TRACKS, Refusal, type Reason } from './refusal';
import { TrackPoints } from './trackPoints';
import {
  isRealTime,
  NO_TIME,
  readDegrees,
  readLooseTime,
  readTime,
  readTuples,
} from './values';
import {
  FOLDED_TIME,
  unescapeXml,
  type Attributes,
  type XmlListener,
} from './xmlSlices';

/** When a KML feature was, by its `TimeSpan` or `TimeStamp`. */
export interface Period {
  fromTs: number;
  toTs: number;
}

/** A GPX `trk`, or a KML `Placemark` with lines. */
export interface Track {
  name: string;
  /** GPX's word for its kind. */
  type: string;
  period: Period | null;
  /** Its points, from one index up to the other. */
  from: number;
  to: number;
}

const KML_FEATURES = ['Document', 'Folder', 'Placemark'];
// Early KML has no `kml` element around it.
const KML_ROOTS = ['kml', ...KML_FEATURES];
const MAX_VALUE_CHARS = 1000;
const MAX_NAME_CHARS = 120;

type Times = Record<string, ReturnType<typeof readLooseTime> | undefined>;

/** Only a Placemark's own exact start and end say how long its line took. */
function periodOf({ begin, end, when }: Times, isOwn: boolean): Period | null {
  const [first, last] = [begin ?? when ?? end, end];
  if (!first) return null;
  const lasts = isOwn && first.isExact && last?.isExact && last.ts > first.ts;
  return { fromTs: first.ts, toTs: lasts ? last.ts : first.ts };
}

/** Gathers the tracks of GPX and KML documents. */
export class TrackListener implements XmlListener {
  format: ImportFormat = 'gpx';
  readonly points = new TrackPoints();
  readonly tracks: Track[] = [];
  whyNoTracks: Reason = 'noPoints';

  private trackName = '';
  private trackType = '';
  private trackStart = 0;
  /** Of each KML feature that is open. One with none takes its folder's. */
  private readonly featureTimes: Times[] = [];
  private isInFeatureTime = false;
  private reading: string | null = null;
  private value = '';
  private gpxPoint: Attributes | undefined;
  private gpxTs = NO_TIME;
  // A gx:Track pairs its nth time with its nth place, in whatever order they come.
  private kmlTimes: number[] = [];
  private kmlIndexes: (number | null)[] = [];

  open(name: string, parent?: string, attributes?: Attributes): void {
    if (parent === undefined) this.openRoot(name);
    switch (name) {
      case 'trkpt':
        this.gpxPoint = attributes;
        this.gpxTs = readTime(attributes?.[FOLDED_TIME] ?? '');
        return;
      case 'time':
        return this.readIf(parent === 'trkpt', name);
      case 'when':
        if (parent === 'Track') return this.readIf(true, name);
        return this.readIf(this.isInFeatureTime, name);
      case 'begin':
      case 'end':
        return this.readIf(this.isInFeatureTime, name);
      case 'TimeSpan':
      case 'TimeStamp':
        this.isInFeatureTime = KML_FEATURES.includes(parent!);
        return;
      case 'type':
        return this.readIf(parent === 'trk', name);
      case 'coord':
        return this.readIf(parent === 'Track', name);
      case 'coordinates':
        return this.readIf(parent === 'LineString', name);
      case 'name':
        return this.readIf(parent === 'trk' || parent === 'Placemark', name);
      case 'trk':
        return this.endTrack();
      case 'Document':
      case 'Folder':
      case 'Placemark':
        this.endTrack();
        return void this.featureTimes.push({});
      case 'rtept':
        this.whyNoTracks = 'onlyRoute';
        return;
      case 'NetworkLink':
        this.whyNoTracks = 'onlyLink';
        return;
      case 'wpt':
      case 'Point':
      case 'LinearRing':
        if (this.whyNoTracks === 'noPoints') this.whyNoTracks = 'onlyPlaces';
        return;
      case 'trkseg':
      case 'LineString':
      case 'Track':
        this.kmlTimes = [];
        this.kmlIndexes = [];
        return this.points.startLine();
    }
  }

  text(text: string, name: string): void {
    if (name !== this.reading) return;
    this.value =
      name === 'coordinates'
        ? readTuples(this.value + text, false, this.addUntimed)
        : (this.value + text).trimStart().slice(0, MAX_VALUE_CHARS);
  }

  close(name: string, parent?: string): void {
    if (name === this.reading) this.closeValue(name, this.value);
    else if (name === 'trkpt') {
      const { lat, lon } = this.gpxPoint ?? {};
      this.points.add(readDegrees(lat), readDegrees(lon), this.gpxTs);
    } else if (name === 'TimeSpan' || name === 'TimeStamp')
      this.isInFeatureTime = false;
    else if (KML_FEATURES.includes(name)) {
      this.endTrack();
      this.featureTimes.pop();
    } else if (name === 'trk' || parent === undefined) this.endTrack();
  }

  private openRoot(name: string): void {
    if (KML_ROOTS.includes(name)) this.format = 'kml';
    else if (name !== 'gpx') throw new Refusal('otherFormat');
  }

  private readIf(wanted: boolean, name: string): void {
    if (!wanted) return;
    this.reading = name;
    this.value = '';
  }

  private closeValue(name: string, value: string): void {
    this.reading = null;
    if (name === 'time') this.gpxTs = readTime(value);
    else if (this.isInFeatureTime) this.addFeatureTime(name, value);
    else if (name === 'type') this.trackType = value.trim();
    else if (name === 'when') this.addKmlTime(readTime(value));
    else if (name === 'coord') this.addKmlPlace(value.trim());
    else if (name === 'name') this.trackName = value;
    else readTuples(value, true, this.addUntimed);
  }

  private readonly addUntimed = (lat: number, lon: number): void =>
    void this.points.add(lat, lon, NO_TIME);

  private addFeatureTime(name: string, text: string): void {
    const time = readLooseTime(text);
    if (isRealTime(time.ts)) this.featureTimes.at(-1)![name] = time;
  }

  private addKmlTime(ts: number): void {
    const index = this.kmlIndexes[this.kmlTimes.push(ts) - 1] ?? null;
    if (index !== null) this.points.setTime(index, ts);
  }

  private addKmlPlace(text: string): void {
    const [lon, lat] = text.split(/\s/.test(text) ? /,?\s+/ : ',');
    const ts = this.kmlTimes[this.kmlIndexes.length] ?? NO_TIME;
    // An empty one is KML's way to say that the place is unknown.
    this.kmlIndexes.push(
      text ? this.points.add(readDegrees(lat), readDegrees(lon), ts) : null
    );
  }

  private endTrack(): void {
    if (this.points.count > this.trackStart)
      this.tracks.push({
        name: unescapeXml(this.trackName)
          .replace(/\s+/g, ' ')
          .trim()
          .slice(0, MAX_NAME_CHARS),
        type: this.trackType,
        period: this.featureTimes.reduce<Period | null>(
          (outer, times, at, all) =>
            periodOf(times, at === all.length - 1) ?? outer,
          null
        ),
        from: this.trackStart,
        to: this.points.count,
      });
    if (this.tracks.length > MAX_TRACKS) throw new Refusal('tooManyTracks');
    this.trackName = this.trackType = '';
    this.trackStart = this.points.count;
    this.points.startLine();
  }
}
