import { DISTANCE_LIMITS_KM } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useLocation } from '../../store';
import { Button } from '../common/button';
import { Labelled } from '../common/field';
import { Summary } from './rangeFilter';
import { Slider } from './slider';

const STOPS = [...DISTANCE_LIMITS_KM, null];

const OFF_HINT = 'Location is off, so the distance filter is too. You can still choose states.';
const ON_HINT = 'People who share no location count as near when they are in your state.';

export function DistanceFilter({ value, error, onChange }) {
  const navigation = useNavigation();
  const { isOn } = useLocation();
  const km = isOn ? value : null;
  const inWords = km ? `Up to ${km} km` : 'Any';
  return (
    <>
      <Labelled
        label="Distance"
        hint={isOn ? ON_HINT : OFF_HINT}
        error={error}
        aside={<Summary>{isOn ? inWords : 'Off'}</Summary>}
      >
        <Slider
          label="Greatest distance"
          valueText={inWords}
          disabled={!isOn}
          min={0}
          max={STOPS.length - 1}
          value={STOPS.findIndex((stop) => (stop ?? Infinity) >= (km ?? Infinity))}
          onChange={(index) => onChange(STOPS[index])}
        />
      </Labelled>
      <Button
        compact
        kind="secondary"
        icon="location-outline"
        label={isOn ? 'Update my location' : 'Turn on location'}
        onPress={() => navigation.navigate('LocationPrompt')}
      />
    </>
  );
}
