import { type Ball, ballChain } from './body.ts';
import { add, type Rotation, rotate, times, type Vec3 } from './maths.ts';
import { extentAlong, type Mesh, posed } from './mesh.ts';
import type { Random } from './random.ts';
import type { Grow, Shape } from './shapes.ts';

interface Finger {
  base: Vec3;
  /** In the plane that the rhizome lies in, from z towards x. */
  heading: number;
  length: number;
  radius: number;
}

/** A hand of ginger: a trunk with knobbly fingers, some of which fork again, all in one plane. */
export function gingerShape(grow: Grow, random: Random): Shape {
  const trunkLength = random.between(5.5, 7);
  const trunk: Finger = { base: [0, 0, -trunkLength / 2], heading: 0, length: trunkLength, radius: 1 };
  const fingers = [trunk];
  const branches = random.pick([3, 4]);
  for (let branch = 0; branch < branches; branch++) {
    const side = branch % 3 === 1 ? -1 : 1;
    const finger = fork(trunk, 0.2 + (0.62 * branch) / (branches - 1), side, random.between(2.6, 3.7), random);
    fingers.push(finger);
    if (random.chance(0.65)) fingers.push(fork(finger, 0.62, random.pick([-1, 1]), random.between(1.5, 2), random));
  }

  const balls: Ball[] = [];
  const skins = fingers.map(({ base, heading, length, radius }) => {
    const girth = (usual: number): number => usual * random.between(0.88, 1.12);
    const body = grow(
      {
        radii: [0, 0.55, girth(0.85), girth(1), girth(0.88), girth(1.02), girth(0.86), girth(0.95), 0.8, 0.45, 0],
        heights: [0, 0.03, 0.12, 0.26, 0.4, 0.54, 0.68, 0.8, 0.91, 0.98, 1],
        stretch: length / radius,
        flatness: 0.85,
        lumps: 0.16,
        dents: 0.05,
      },
      1.25,
    );
    const [sine, cosine] = [Math.sin(heading), Math.cos(heading)];
    const rotation: Rotation = [
      [cosine, 0, -sine],
      [0, 1, 0],
      [sine, 0, cosine],
    ];
    const chain = length > 5 ? ballChain(body, 4, 0.22, 0.74) : [body.axisAt(0.66)];
    for (const ball of chain) {
      balls.push({ centre: add(base, rotate(rotation, times(ball.centre, radius))), radius: ball.radius * radius });
    }
    return { mesh: posed(body.mesh, { rotation, scale: radius, position: base }), grooveAt: body.grooveAt };
  });
  return { skins, trimmings: [], balls, size: longestSpan(skins.map(({ mesh }) => mesh)) };
}

function fork(parent: Finger, share: number, side: number, length: number, random: Random): Finger {
  const along: Vec3 = [Math.sin(parent.heading), 0, Math.cos(parent.heading)];
  return {
    base: add(parent.base, times(along, share * parent.length)),
    heading: parent.heading + side * random.between(0.7, 1.25),
    length,
    radius: parent.radius * random.between(0.72, 0.9),
  };
}

function longestSpan(meshes: readonly Mesh[]): number {
  const directions = 30;
  const spans = Array.from({ length: directions }, (_, step) => {
    const angle = (step / directions) * Math.PI;
    const ends = meshes.flatMap((mesh) => extentAlong(mesh, [Math.sin(angle), 0, Math.cos(angle)]));
    return Math.max(...ends) - Math.min(...ends);
  });
  return Math.max(...spans);
}
