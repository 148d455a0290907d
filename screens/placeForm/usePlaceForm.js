import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useReducer } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../../contexts/TodayContext.js';
import {
  buildNewPlaceValues,
  buildPlaceValues,
  createPlaceFormSchema,
} from '../../domain/places/placeForm.js';

/**
 * Returns the react-hook-form `form`. Its text fields are uncontrolled and keyed by `textKey`, so
 * code that sets their values must then call `reloadTexts`.
 */
export function usePlaceForm({ mode, place, initialValues }) {
  const today = useToday();
  const resolver = useMemo(() => zodResolver(createPlaceFormSchema(today)), [today]);
  const form = useForm({
    resolver,
    defaultValues: place
      ? buildPlaceValues(place, mode, today)
      : buildNewPlaceValues(initialValues, today),
  });
  const [textKey, reloadTexts] = useReducer((key) => key + 1, 0);

  return { form, textKey, reloadTexts };
}
