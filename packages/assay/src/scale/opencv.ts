import { createRequire } from 'node:module';
import type { Point } from './outline.ts';

export interface SeenMarker {
  id: number;
  /** Clockwise from the marker's own top left. */
  corners: Point[];
}

/** A flat object's axes and origin in the camera's frame: x right, y down, z ahead, in the object's units. */
export interface PlanePose {
  xAxis: readonly [number, number, number];
  yAxis: readonly [number, number, number];
  zAxis: readonly [number, number, number];
  origin: readonly [number, number, number];
}

/** OpenCV's objects live in WebAssembly memory, which no garbage collector frees. */
interface Owned {
  delete(): void;
}

interface Mat extends Owned {
  rows: number;
  data: Uint8Array;
  data32S: Int32Array;
  data32F: Float32Array;
  data64F: Float64Array;
}

interface MatVector extends Owned {
  get(index: number): Mat;
}

/** The part of OpenCV.js that is used here. The package's own types leave ArUco out. */
interface OpenCv {
  CV_8UC1: number;
  CV_64FC1: number;
  DICT_4X4_50: number;
  SOLVEPNP_IPPE: number;
  Mat: new (rows?: number, columns?: number, type?: number) => Mat;
  MatVector: new () => MatVector;
  aruco_DetectorParameters: new () => Owned & Record<string, unknown>;
  aruco_RefineParameters: new (minDistance: number, errorRate: number, checksAllOrders: boolean) => Owned;
  aruco_ArucoDetector: new (
    dictionary: Owned,
    parameters: Owned,
    refinement: Owned,
  ) => Owned & { detectMarkers(image: Mat, corners: MatVector, ids: Mat): void };
  getPredefinedDictionary(name: number): Owned;
  matFromArray(rows: number, columns: number, type: number, values: number[]): Mat;
  findHomography(from: Mat, to: Mat): Mat;
  solvePnP(
    model: Mat,
    seen: Mat,
    lens: Mat,
    distortion: Mat,
    rotation: Mat,
    shift: Mat,
    hasGuess: boolean,
    method: number,
  ): boolean;
  solvePnPRefineLM(model: Mat, seen: Mat, lens: Mat, distortion: Mat, rotation: Mat, shift: Mat): void;
  Rodrigues(vector: Mat, matrix: Mat): void;
}

/** Finds `DICT_4X4_50` markers in a grey picture, with corners good to about a pixel. */
export function detectMarkers(grey: Uint8Array, width: number, height: number): Promise<SeenMarker[]> {
  return withOpenCv((cv, own) => {
    const image = own(new cv.Mat(height, width, cv.CV_8UC1));
    image.data.set(grey);
    const parameters = Object.assign(own(new cv.aruco_DetectorParameters()), {
      adaptiveThreshWinSizeMin: 9,
      adaptiveThreshWinSizeMax: 29,
      adaptiveThreshWinSizeStep: 20,
      // Blur rounds a marker's corners.
      polygonalApproxAccuracyRate: 0.05,
      perspectiveRemovePixelPerCell: 8,
      perspectiveRemoveIgnoredMarginPerCell: 0.25,
    });
    const dictionary = own(cv.getPredefinedDictionary(cv.DICT_4X4_50));
    const detector = own(
      new cv.aruco_ArucoDetector(dictionary, parameters, own(new cv.aruco_RefineParameters(10, 3, true))),
    );
    const [corners, ids] = [own(new cv.MatVector()), own(new cv.Mat())];
    detector.detectMarkers(image, corners, ids);
    return Array.from(ids.data32S, (id, index) => {
      const values = own(corners.get(index)).data32F;
      // OpenCV puts a pixel's centre at whole numbers, where this package puts its corner.
      return { id, corners: [0, 2, 4, 6].map((at) => ({ x: values[at]! + 0.5, y: values[at + 1]! + 0.5 })) };
    });
  });
}

/** The perspective map that best sends each of `from` to its partner in `to`. Null when the points fix none. */
export function fitHomography(from: readonly Point[], to: readonly Point[]): Promise<((point: Point) => Point) | null> {
  return withOpenCv((cv, own) => {
    const matrix = own(cv.findHomography(own(pointsMat(cv, from)), own(pointsMat(cv, to))));
    if (matrix.rows === 0) return null;
    const h = Array.from(matrix.data64F);
    return ({ x, y }) => {
      const w = h[6]! * x + h[7]! * y + h[8]!;
      return { x: (h[0]! * x + h[1]! * y + h[2]!) / w, y: (h[3]! * x + h[4]! * y + h[5]!) / w };
    };
  });
}

/** Where a flat object stands, from its own points and where they are seen, in focal lengths from the picture's centre. */
export function solvePose(model: readonly Point[], seen: readonly Point[]): Promise<PlanePose | null> {
  return withOpenCv((cv, own) => {
    const object = own(
      cv.matFromArray(
        model.length,
        3,
        cv.CV_64FC1,
        model.flatMap(({ x, y }) => [x, y, 0]),
      ),
    );
    const image = own(pointsMat(cv, seen));
    const lens = own(cv.matFromArray(3, 3, cv.CV_64FC1, [1, 0, 0, 0, 1, 0, 0, 0, 1]));
    const [distortion, rotation, shift, matrix] = [
      own(new cv.Mat()),
      own(new cv.Mat()),
      own(new cv.Mat()),
      own(new cv.Mat()),
    ];
    if (!cv.solvePnP(object, image, lens, distortion, rotation, shift, false, cv.SOLVEPNP_IPPE)) return null;
    cv.solvePnPRefineLM(object, image, lens, distortion, rotation, shift);
    cv.Rodrigues(rotation, matrix);
    const [r, t] = [matrix.data64F, shift.data64F];
    return {
      xAxis: [r[0]!, r[3]!, r[6]!],
      yAxis: [r[1]!, r[4]!, r[7]!],
      zAxis: [r[2]!, r[5]!, r[8]!],
      origin: [t[0]!, t[1]!, t[2]!],
    };
  });
}

function pointsMat(cv: OpenCv, points: readonly Point[]): Mat {
  return cv.matFromArray(
    points.length,
    2,
    cv.CV_64FC1,
    points.flatMap(({ x, y }) => [x, y]),
  );
}

/** Loads OpenCV on first use, and frees whatever `work` passed to `own`, however it ends. */
async function withOpenCv<T>(work: (cv: OpenCv, own: <O extends Owned>(object: O) => O) => T): Promise<T> {
  const cv: OpenCv = await createRequire(import.meta.url)('@techstark/opencv-js');
  const owned: Owned[] = [];
  try {
    return work(cv, (object) => {
      owned.push(object);
      return object;
    });
  } finally {
    for (const object of owned) object.delete();
  }
}
