import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** `placeholder` is not offered, because expo-image writes it to disk whatever the cache policy is. */
type PrivateImageProps = Pick<ImageProps, "source" | "allowDownscaling" | "onLoad" | "onError">;

/** Fills its parent, and leaves no readable copy in any cache. */
export function PrivateImage(props: PrivateImageProps): ReactNode {
  return <Image {...props} cachePolicy="none" style={StyleSheet.absoluteFill} />;
}
