import type { Picture } from "@lambkin/device";
import { cropOf, reframed, type Crop, type Framing } from "@lambkin/domain";
import { Button, IconButton, Segmented, Text } from "@lambkin/ui";
import { uniqBy } from "es-toolkit";
import { useMemo, useState, type ReactElement } from "react";
import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** The frame's longer side, which fits the narrowest phone. */
const frameSide = 300;
/** The image's longer side before its transform. It is constant, because a phone decodes the file again on each resize. */
const imageSide = 600;
const zoomStep = 1.25;

export interface CropperProps {
  picture: Picture;
  /** Starts square, as suits a face. Otherwise it starts with the whole picture. */
  square: boolean;
  onDone: (crop: Crop) => Promise<void>;
  onCancel: () => void;
}

const scaleOf = ({ width, height }: Crop): number => frameSide / Math.max(width, height);

export function Cropper({ picture, square, onDone, onCancel }: CropperProps): ReactElement {
  const { uri, width, height } = picture;
  const whole = width / height;
  const [framing, setFraming] = useState<Framing>({
    aspect: square ? 1 : whole,
    zoom: 1,
    x: width / 2,
    y: height / 2,
  });
  const crop = cropOf(picture, framing);
  const scale = scaleOf(crop);
  const layoutScale = imageSide / Math.max(width, height);
  const shapes = [
    { value: whole, label: "Original" },
    { value: 1, label: "Square" },
    { value: 3 / 2, label: "Wide" },
  ];

  const { gesture, zoomBy } = useMemo(() => {
    const zoomBy = (factor: number): void =>
      setFraming((it) => reframed(picture, { ...it, zoom: it.zoom * factor }));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onChange(({ changeX, changeY }) =>
        setFraming((it) => {
          const shown = scaleOf(cropOf(picture, it));
          return reframed(picture, { ...it, x: it.x - changeX / shown, y: it.y - changeY / shown });
        }),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange));
    return { gesture: Gesture.Simultaneous(drag, pinch), zoomBy };
  }, [picture]);

  return (
    <>
      <Segmented
        options={uniqBy(shapes, (shape) => shape.value)}
        value={framing.aspect}
        onChange={(aspect) => setFraming({ ...framing, aspect })}
      />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          role="img"
          aria-label="The part of the photo to keep"
          className="h-80 items-center justify-center rounded-card bg-well web:cursor-grab"
        >
          <View
            className="pointer-events-none overflow-hidden rounded-field"
            style={{ width: crop.width * scale, height: crop.height * scale }}
          >
            <Image
              source={{ uri }}
              style={{
                width: width * layoutScale,
                height: height * layoutScale,
                transformOrigin: "top left",
                transform: [
                  { translateX: -crop.originX * scale },
                  { translateY: -crop.originY * scale },
                  { scale: scale / layoutScale },
                ],
              }}
            />
          </View>
        </View>
      </GestureDetector>
      <View className="flex-row items-center gap-2">
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / zoomStep)} />
        <Text variant="small" className="flex-1 text-center">
          Drag and zoom to frame it
        </Text>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(zoomStep)} />
      </View>
      <View className="flex-row gap-2">
        <Button variant="quiet" label="Back" onPress={onCancel} />
        <Button label="Use photo" className="flex-1" onPress={() => onDone(crop)} />
      </View>
    </>
  );
}
