import { usePhoto } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { Avatar, type AvatarProps } from "@lambkin/ui";
import type { ReactElement } from "react";

export function PersonAvatar({ person, size }: { person: Person } & Pick<AvatarProps, "size">): ReactElement {
  const photo = usePhoto(person.photoKey, size === "hero" ? "full" : "thumbnail");
  return <Avatar name={fullName(person)} photo={photo} size={size} />;
}
