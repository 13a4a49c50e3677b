import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { interpolateCamera, type Camera } from './camera';

const ANIMATION_DURATION_MS = 280;

export type UpdateCamera = (getNextCamera: (camera: Camera) => Camera) => void;

export function useCamera(initialCamera: Camera) {
  const isMotionReduced = useReducedMotion();
  const [camera, setCamera] = useState(initialCamera);
  const [animation, setAnimation] = useState<{ from: Camera; to: Camera } | null>(null);

  useEffect(() => {
    if (!animation) return undefined;
    const startTime = performance.now();
    const drawFrame = () => {
      const progress = Math.min(1, (performance.now() - startTime) / ANIMATION_DURATION_MS);
      setCamera(interpolateCamera(animation.from, animation.to, 1 - (1 - progress) ** 3));
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    };
    let frameId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameId);
  }, [animation]);

  const updateCamera: UpdateCamera = (getNextCamera) => {
    setAnimation(null);
    setCamera(getNextCamera);
  };

  // Starting from a running animation's target makes quick presses add up.
  const animateCamera: UpdateCamera = (getNextCamera) =>
    setAnimation({ from: camera, to: getNextCamera(animation?.to ?? camera) });

  return { camera, updateCamera, animateCamera: isMotionReduced ? updateCamera : animateCamera };
}
