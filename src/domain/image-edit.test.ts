import fc from 'fast-check';
import {
  calculatePixelRectangle,
  moveCropEdges,
  NO_IMAGE_EDIT,
  rotateClockwise,
} from './image-edit';

it('keeps the crop on the same part of the image through a rotation', () => {
  const topHalf = { left: 0, top: 0, right: 1, bottom: 0.5 };
  expect(rotateClockwise({ rotationDegrees: 0, crop: topHalf })).toEqual({
    rotationDegrees: 90,
    crop: { left: 0.5, top: 0, right: 1, bottom: 1 },
  });
});

it('moves only the edges of the dragged corner', () => {
  expect(moveCropEdges(NO_IMAGE_EDIT.crop, ['bottom', 'right'], -0.25, -0.5)).toEqual({
    left: 0,
    top: 0,
    right: 0.75,
    bottom: 0.5,
  });
});

it('stops an edge before it crosses the opposite one', () => {
  expect(moveCropEdges(NO_IMAGE_EDIT.crop, ['left'], 5, 0).left).toBe(0.9);
});

it('gives a non-empty pixel rectangle inside the image for any crop', () => {
  const fraction = fc.double({ min: -1, max: 2, noNaN: true });
  const length = fc.integer({ min: 1, max: 8000 });
  fc.assert(
    fc.property(fraction, fraction, length, (left, right, width) => {
      const crop = { left, right, top: 0, bottom: 1 };
      const rectangle = calculatePixelRectangle(crop, { width, height: 100 });
      expect(rectangle.originX).toBeGreaterThanOrEqual(0);
      expect(rectangle.width).toBeGreaterThan(0);
      expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width);
    }),
    { seed: 1 },
  );
});
