import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName, Row, Text } from "@/components/common";
import type { Signal } from "@/theme";
import type { Banner } from "@/utils/banner";
import { joinParts } from "@/utils/words";
import { styles } from "./BannerWords.styles";

export interface BannerColors {
  ground: string;
  ink: string;
}

/** The letters that fit beside the verdict on a small phone: in the largest size, and at all. */
const TYPE_LETTERS = { large: 6, beside: 18 };

/** In the banner's colours reversed, to be read from further away than anything else on it. */
function TypePlate({ type, colors }: { type: string; colors: BannerColors }): ReactElement {
  const isShort = type.length <= TYPE_LETTERS.large;
  return (
    <View style={[styles.type, { backgroundColor: colors.ink }]}>
      <Text
        variant={isShort ? "title" : "heading"}
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        centered
        style={[{ color: colors.ground }, !isShort && styles.longType]}
      >
        {type}
      </Text>
    </View>
  );
}

interface BannerWordsProps extends Omit<Banner, "signal"> {
  signal?: Signal;
  icon: IconName;
  colors: BannerColors;
  /** Set in the verdict's size. */
  loud?: boolean;
}

export function BannerWords(props: BannerWordsProps): ReactElement {
  const { signal, icon, colors, loud, word, subject, type, note, detail } = props;
  const color = { color: colors.ink };
  const plate = loud && signal === "green" ? type : undefined;
  const isBeside = plate !== undefined && plate.length <= TYPE_LETTERS.beside;
  const whose = joinParts(subject, !plate && type);
  return (
    <>
      <Row>
        <Icon name={icon} size={loud ? 44 : 26} color={colors.ink} />
        <Text
          variant={loud ? "verdict" : "heading"}
          maxFontSizeMultiplier={loud ? 1 : undefined}
          style={[styles.word, isBeside && styles.wordBesideType, color]}
        >
          {word}
        </Text>
        {isBeside ? <TypePlate type={plate} colors={colors} /> : null}
      </Row>
      {plate && !isBeside ? <TypePlate type={plate} colors={colors} /> : null}
      {whose ? (
        <Text variant={loud ? "heading" : "body"} numberOfLines={1} style={color}>
          {whose}
        </Text>
      ) : null}
      {detail ? (
        <Text variant={loud ? "strong" : "body"} numberOfLines={3} style={color}>
          {detail}
        </Text>
      ) : null}
      {note ? (
        <Row gap="xs">
          <Icon name="information-circle-outline" size={18} color={colors.ink} />
          <Text variant={loud ? "strong" : "body"} numberOfLines={2} style={[styles.note, color]}>
            {note}
          </Text>
        </Row>
      ) : null}
    </>
  );
}
