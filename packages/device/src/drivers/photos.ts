import { photoQuality, photoSide } from "@lambkin/domain";
import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import type { Photos } from "../photos";
import { discardTemporary } from "./temporary";

export const photos: Photos = {
  mayUseLibrary: async () => (await requestMediaLibraryPermissionsAsync()).granted,

  pick: async () => (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0]?.uri,

  measure: (uri) =>
    ImageManipulator.manipulate(uri)
      .renderAsync()
      .then(
        ({ width, height }) => ({ uri, width, height }),
        () => undefined,
      ),

  async finish({ uri }, crop) {
    const longer = crop.width >= crop.height ? "width" : "height";
    const image = await ImageManipulator.manipulate(uri)
      .crop(crop)
      .resize({ [longer]: Math.min(crop[longer], photoSide) })
      .renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: photoQuality, base64: true });
    [uri, saved.uri].forEach(discardTemporary);
    return toByteArray(saved.base64 ?? "");
  },
};
