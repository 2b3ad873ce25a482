import { DISTANCE_LIMITS_KM } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { formatDistance, t } from '../../language';
import { useLocation } from '../../store';
import { Button } from '../common/button';
import { Summarized } from '../common/filters/rangeFilter';
import { Slider } from '../common/filters/slider';

const STOPS = [...DISTANCE_LIMITS_KM, null];

export function DistanceFilter({ filters, errors, onChange }) {
  const navigation = useNavigation();
  const { isOn } = useLocation();
  const km = isOn ? filters.distanceKm : null;
  const inWords = km ? t('filters.range.upTo', { high: formatDistance(km) }) : t('filters.any');
  return (
    <>
      <Summarized
        label={t('filters.names.distance')}
        hint={isOn ? t('filters.distance.onHint') : t('filters.distance.offHint')}
        error={errors.distanceKm}
        summary={isOn ? inWords : t('filters.distance.off')}
      >
        <Slider
          label={t('filters.distance.greatest')}
          valueText={inWords}
          disabled={!isOn}
          min={0}
          max={STOPS.length - 1}
          value={STOPS.findIndex((stop) => (stop ?? Infinity) >= (km ?? Infinity))}
          onChange={(index) => onChange({ distanceKm: STOPS[index] })}
        />
      </Summarized>
      <Button
        compact
        kind="secondary"
        icon="location-outline"
        label={isOn ? t('location.update') : t('location.turnOn')}
        onPress={() => navigation.navigate('LocationPrompt')}
      />
    </>
  );
}
