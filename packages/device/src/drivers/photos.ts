import { photoQuality, photoSide } from "@lambkin/domain";
import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import type { Photos } from "../photos";
import { readImageSize } from "./image-size";
import { discardTemporary } from "./temporary";

export const photos: Photos = {
  mayUseLibrary: async () => (await requestMediaLibraryPermissionsAsync()).granted,

  pick: async () => (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0]?.uri,

  measure: (uri) =>
    readImageSize(uri).then(
      (size) => ({ uri, ...size }),
      () => undefined,
    ),

  async finish({ uri }, crop) {
    const longer = crop.width >= crop.height ? "width" : "height";
    const context = ImageManipulator.manipulate(uri)
      .crop(crop)
      .resize({ [longer]: Math.min(crop[longer], photoSide) });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: photoQuality, base64: true });
    context.release();
    image.release();
    discardTemporary(saved.uri);
    return toByteArray(saved.base64 ?? "");
  },

  discardFile: discardTemporary,
};
