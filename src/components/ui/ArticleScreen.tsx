import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Screen } from './Screen';

export type ArticleSection = {
  title: string;
  entries: { icon: IconName; heading: string; text: string }[];
};

type Props = { title: string; sections: ArticleSection[]; children?: ReactNode };

/** A page of short explanations, grouped in cards. */
export function ArticleScreen({ title, sections, children }: Props): ReactNode {
  return (
    <Screen title={title} exit="back">
      {sections.map((section) => (
        <Card key={section.title} title={section.title}>
          {section.entries.map(({ icon, heading, text }) => (
            <Row key={heading} style={styles.entry}>
              <IconDisc name={icon} />
              <Column gap={2} fills>
                <AppText variant="label">{heading}</AppText>
                <AppText tone="quiet">{text}</AppText>
              </Column>
            </Row>
          ))}
        </Card>
      ))}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start', paddingVertical: 4 },
});
