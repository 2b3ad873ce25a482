import { CM_IN_AN_INCH, LIMITS } from '@left-leaning-dating/rules';
import { heightInWords, t, usesFeet } from '../../language';
import { RangeFilter } from '../common/filters/rangeFilter';

/** The sliders move in the reader's unit, so that every step reads differently. Their ends mean no limit. */
export function HeightFilter({ filters, errors, onChange }) {
  const unit = usesFeet() ? CM_IN_AN_INCH : 1;
  const toSteps = (cm) => Math.round(cm / unit);
  const [min, max] = [LIMITS.heightMin, LIMITS.heightMax].map(toSteps);
  const low = toSteps(filters.heightMin ?? LIMITS.heightMin);
  const high = toSteps(filters.heightMax ?? LIMITS.heightMax);
  // An inch holds two or three whole centimetres, and a limit admits everyone whose card reads as it.
  const shortest = (steps) => Math.ceil((steps - 0.5) * unit);
  const tallest = (steps) => Math.ceil((steps + 0.5) * unit) - 1;
  const within = (cm) => Math.min(Math.max(cm, LIMITS.heightMin), LIMITS.heightMax);
  return (
    <RangeFilter
      label={t('filters.names.height')}
      names={[t('filters.shortest'), t('filters.tallest')]}
      {...{ min, max, low, high }}
      inWords={(steps) => heightInWords(Math.round(steps * unit))}
      error={errors?.heightMin ?? errors?.heightMax}
      onChange={(from, to) =>
        onChange({
          heightMin: from === min ? null : within(shortest(from)),
          heightMax: to === max ? null : within(tallest(to)),
        })
      }
    />
  );
}
