import { createStore } from 'zustand/vanilla';

import type { LatLon } from '@/shared/geo/sphere';

import { fitCamera, type MapLayout } from './fitCamera';
import type { CameraTarget, PointPx, Viewport } from './mapTypes';
import { placeAt, type Pose, viewportOf, wrapPlace } from './projection';

export const VIEWPORT_INTERVAL_MS = 150;
const GLIDE_MS = 500;
/** The credits lie along the bottom edge, and must not cover a fitted route. */
const CREDITS_PX = 20;

type MoveCamera = (pose: Pose, durationMs: number) => void;

/** Decides where the camera goes and tells the map's children what it sees, for either renderer. */
export class CameraRig {
  readonly viewport = createStore<Viewport | null>(() => null);
  private onUserMove?: () => void;
  private layout?: MapLayout;
  private pose?: Pose;
  private moveCamera?: MoveCamera;
  private isInGesture = false;
  private publishTimer?: ReturnType<typeof setTimeout>;

  /** `target` is what the app last asked to see, until the user moves away. */
  constructor(private target: CameraTarget | null) {}

  attach(moveCamera: MoveCamera): () => void {
    this.moveCamera = moveCamera;
    this.refit();
    return () => {
      this.moveCamera = undefined;
      this.publish();
    };
  }

  setOnUserMove(onUserMove?: () => void): void {
    this.onUserMove = onUserMove;
  }

  setLayout(layout: MapLayout): void {
    this.layout = layout;
    this.refit();
  }

  moveTo(target: CameraTarget): void {
    // In mid-glide, the zoom to keep is the one being glided to.
    const heading = this.targetPose() ?? this.pose;
    const pitchDeg = target.pitchDeg ?? heading?.pitchDeg;
    this.target =
      'center' in target
        ? { ...target, pitchDeg, zoom: target.zoom ?? heading?.zoom }
        : { ...target, pitchDeg };
    this.isInGesture = false;

    const pose = this.targetPose();
    if (pose && this.moveCamera) this.moveCamera(pose, GLIDE_MS);
    else this.refit();
  }

  toLatLon(pointsPx: readonly PointPx[]): LatLon[] {
    const { pose, layout } = this;
    if (!pose || !layout) throw new Error('The map has no size yet.');
    return pointsPx.map((point) =>
      wrapPlace(placeAt(point, pose, layout.sizePx))
    );
  }

  reportMove(pose: Pose, isByUser: boolean): void {
    // Until it is attached, a renderer reports a default camera of its own.
    if (!this.moveCamera) return;
    this.pose = pose;
    this.publishTimer ??= setTimeout(
      () => this.publish(),
      VIEWPORT_INTERVAL_MS
    );
    const isNewGesture = isByUser && !this.isInGesture;
    this.isInGesture = isByUser;
    if (isNewGesture) {
      this.target = null;
      this.onUserMove?.();
    }
  }

  reportRest(pose: Pose): void {
    if (!this.moveCamera) return;
    this.pose = pose;
    this.isInGesture = false;
    this.publish();
  }

  private targetPose(): Pose | undefined {
    const { target, layout } = this;
    if (!target || !layout) return undefined;
    const bottom =
      layout.coveredPx.bottom + ('bounds' in target ? CREDITS_PX : 0);
    return fitCamera(target, {
      ...layout,
      coveredPx: { ...layout.coveredPx, bottom },
    });
  }

  private refit(): void {
    const pose = this.targetPose();
    if (pose) {
      this.pose = pose;
      this.moveCamera?.(pose, 0);
    }
    this.publish();
  }

  private publish(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    if (!this.pose || !this.layout) return;
    const next = viewportOf(this.pose, this.layout.sizePx);
    // A map comes to rest after each redraw, and a new object would cause another.
    if (JSON.stringify(next) !== JSON.stringify(this.viewport.getState())) {
      this.viewport.setState(next, true);
    }
  }
}
