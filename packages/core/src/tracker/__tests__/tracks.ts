import type { Fix } from '../filter';

const METRES_A_DEGREE = 111_320;

interface TrackOptions {
  seconds: number;
  speed: number;
  seed?: number;
  start?: number;
  radius?: number;
}

/**
 * One fix a second along a circle. On each axis the error is a drift of 3 m that lasts about half a
 * minute, plus 1.5 m of jitter; one fix in 60 lands 150 m away.
 */
export function scriptTrack({
  seconds,
  speed,
  seed = 1,
  start = 0,
  radius = 200,
}: TrackOptions): Fix[] {
  let state = seed * 7919;
  const uniform = (): number => (state = (state * 48271) % 2147483647) / 2147483647;
  const normal = (): number =>
    Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const wander = (drift: number): number => drift * 0.97 + normal() * 3 * Math.sqrt(1 - 0.97 ** 2);
  let [driftX, driftY] = [normal() * 3, normal() * 3];
  return Array.from({ length: seconds + 1 }, (_fix, second) => {
    [driftX, driftY] = [wander(driftX), wander(driftY)];
    const angle = (second * speed) / radius;
    const x = radius * Math.cos(angle) + driftX + normal() * 1.5 + (second % 60 === 30 ? 150 : 0);
    const y = radius * Math.sin(angle) + driftY + normal() * 1.5;
    return {
      at: [
        13.4 + x / METRES_A_DEGREE / Math.cos((52.5 * Math.PI) / 180),
        52.5 + y / METRES_A_DEGREE,
      ],
      time: start + second * 1000,
      accuracyM: 8,
    };
  });
}
