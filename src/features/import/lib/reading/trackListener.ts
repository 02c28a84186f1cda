import type { ImportFormat } from '../importStore';
import { Refusal } from './refusal';
import { TrackPoints } from './trackPoints';
import { NO_TIME, readDegrees, readTime, readTuples } from './values';
import { FOLDED_TIME, type Attributes, type XmlListener } from './xmlSlices';

/** A GPX `trk`, or a KML `Placemark` with lines. */
export interface Track {
  /** Still escaped. */
  name: string;
  pointCount: number;
}

// Early KML has no `kml` element around it.
const KML_ROOTS = ['kml', 'Document', 'Folder', 'Placemark'];
const MAX_VALUE_CHARS = 1000;
const LISTED_TRACKS = 20;

/** Gathers the tracks of GPX and KML documents. */
export class TrackListener implements XmlListener {
  format: ImportFormat = 'gpx';
  readonly points = new TrackPoints();
  readonly firstTracks: Track[] = [];
  trackCount = 0;

  private trackName = '';
  private trackStart = 0;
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
      case 'coord':
        return this.readIf(parent === 'Track', name);
      case 'coordinates':
        return this.readIf(parent === 'LineString', name);
      case 'name':
        return this.readIf(parent === 'trk' || parent === 'Placemark', name);
      case 'trk':
      case 'Placemark':
        return this.endTrack();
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
    } else if (name === 'trk' || name === 'Placemark' || parent === undefined)
      this.endTrack();
  }

  private openRoot(name: string): void {
    if (KML_ROOTS.includes(name)) this.format = 'kml';
    else if (name !== 'gpx') throw new Refusal('unsupported');
  }

  private readIf(wanted: boolean, name: string): void {
    if (!wanted) return;
    this.reading = name;
    this.value = '';
  }

  private closeValue(name: string, value: string): void {
    this.reading = null;
    if (name === 'time') this.gpxTs = readTime(value);
    else if (name === 'when') this.addKmlTime(readTime(value));
    else if (name === 'coord') this.addKmlPlace(value.trim());
    else if (name === 'name') this.trackName = value;
    else readTuples(value, true, this.addUntimed);
  }

  private readonly addUntimed = (lat: number, lon: number): void =>
    void this.points.add(lat, lon, NO_TIME);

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
    const pointCount = this.points.count - this.trackStart;
    if (pointCount > 0 && this.trackCount++ < LISTED_TRACKS)
      this.firstTracks.push({ name: this.trackName, pointCount });
    this.trackName = '';
    this.trackStart = this.points.count;
    this.points.startLine();
  }
}
