import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { RATINGS } from '@/domain/reviews/review';
import { colors } from '@/src/constants/theme';
import { Field, type FieldProps } from '../ui/Field';
import { Touchable } from '../ui/Touchable';

// Feather's star outline, which its icon font cannot fill.
const STAR_POINTS =
  '12 2 15.09 8.26 22 9.27 17 14.14 18.18 21.02 12 17.77 5.82 21.02 7 14.14 2 9.27 8.91 8.26';

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? colors.accent : 'none'}
        stroke={isFilled ? colors.accent : colors.outline}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: rating })}
      className="flex-row gap-0.5"
    >
      {RATINGS.map((count) => (
        <Star key={count} isFilled={count <= rating} size={17} />
      ))}
    </View>
  );
}

interface RatingFieldProps extends FieldProps {
  value: number;
  onChange: (rating: number) => void;
}

export function RatingField({ value, onChange, ...fieldProps }: RatingFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row">
        {RATINGS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            aria-label={t('reviews.stars', { count })}
            onPress={() => onChange(count)}
            className="h-12 w-12 items-center justify-center"
          >
            <Star isFilled={count <= value} size={36} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
