import { APP_NAME } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import shipped from '../../../licences';
import { t } from '../../language';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { ListRow } from '../common/listRow';
import { Logo } from '../common/logo';
import { Screen } from '../common/screen';
import { Sheet } from '../common/sheet';

function Heading() {
  return (
    <View style={styles.heading}>
      <View style={styles.product}>
        <Logo size={72} />
        <AppText variant="heading" center>
          {APP_NAME}
        </AppText>
        <AppText tone="soft" selectable>
          {t('about.version', { version: shipped.version })}
        </AppText>
      </View>
      <AppText variant="heading">{t('about.licences')}</AppText>
      <AppText tone="soft">{t('about.thanks')}</AppText>
    </View>
  );
}

export default function AboutScreen() {
  const [shown, setShown] = useState(null);
  return (
    <Screen title={t('about.title')} scroll={false}>
      <FlatList
        data={shipped.packages}
        keyExtractor={({ name, version }) => name + version}
        ListHeaderComponent={Heading}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            text={[item.version, item.licence].join(' · ')}
            onPress={() => setShown(item)}
          />
        )}
      />
      {shown && (
        <Sheet visible title={shown.licence} onClose={() => setShown(null)}>
          <AppText variant="label" bold>
            {shown.name}
          </AppText>
          <AppText variant="label" lang="en" accessibilityLanguage="en" tabIndex={0} selectable>
            {shipped.texts[shown.text]}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.xxl },
  heading: { gap: space.xs, paddingBottom: space.sm },
  product: { alignItems: 'center', gap: space.xs, paddingTop: space.sm, paddingBottom: space.xxl },
});
