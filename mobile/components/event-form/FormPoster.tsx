import type { ReactElement } from "react";
import { onServer } from "@/api/server-url";
import { Poster } from "@/components/common";
import type { EventValues } from "./values";

interface FormPosterProps {
  poster: NonNullable<EventValues["poster"]>;
  maxHeight?: number;
}

export function FormPoster({ poster, maxHeight }: FormPosterProps): ReactElement {
  const uri = "uri" in poster ? poster.uri : onServer(poster.id);
  return <Poster uri={uri} aspect={poster.aspect} maxHeight={maxHeight} />;
}
