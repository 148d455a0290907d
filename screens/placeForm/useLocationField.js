import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { isNearMichelinEntry } from '../../domain/places/nearbyVenues.js';
import { useCurrentLocation } from '../../hooks/useCurrentLocation.js';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/**
 * Fills the form's location from the current position, from a suggested venue, or from the route
 * parameter `selection` that LocationPickerScreen returns.
 */
export function useLocationField(form, { onNameReplaced }) {
  const navigation = useNavigation();
  const selection = useRoute().params?.selection;
  const { field, fieldState } = useController({ control: form.control, name: 'location' });
  const { requestLocation, isLocating, problem } = useCurrentLocation();
  const isAwaitingFixRef = useRef(false);
  const filledNameRef = useRef('');

  function changeLocation(location) {
    isAwaitingFixRef.current = false;
    field.onChange(location);
    if (!isNearMichelinEntry(location, form.getValues('michelinId'))) {
      form.setValue('michelinId', null, AS_USER_INPUT);
    }
  }

  function fillVenue({ location, name, category, michelinId }) {
    changeLocation(location);
    form.setValue('michelinId', michelinId, AS_USER_INPUT);
    form.setValue('category', category, AS_USER_INPUT);
    form.setValue('name', name, AS_USER_INPUT);
    filledNameRef.current = name;
    onNameReplaced();
  }

  async function startLocating(onLocation) {
    isAwaitingFixRef.current = true;
    const location = await requestLocation();
    // A late fix must not replace a location that the user chose meanwhile.
    if (location && isAwaitingFixRef.current) {
      onLocation(location);
    }
  }

  function openPicker({ startsWithSearch }) {
    const { location, category, status } = form.getValues();
    Keyboard.dismiss();
    navigation.navigate('LocationPicker', { location, category, status, startsWithSearch });
  }

  const locateInitially = useEffectEvent(() => {
    if (field.value === null) {
      // As a default value it is not an edit, so closing the untouched form asks nothing.
      startLocating((defaultValue) => form.resetField('location', { defaultValue }));
    }
  });

  const applySelection = useEffectEvent(({ location, ...venueValues }) => {
    const hasTypedName = !['', filledNameRef.current].includes(form.getValues('name').trim());
    if (!venueValues.name) {
      changeLocation(location);
    } else if (hasTypedName) {
      changeLocation(location);
      form.setValue('michelinId', venueValues.michelinId, AS_USER_INPUT);
    } else {
      fillVenue({ location, ...venueValues });
    }
  });

  useEffect(() => {
    locateInitially();
  }, []);

  useEffect(() => {
    if (selection) {
      applySelection(selection);
    }
  }, [selection]);

  return {
    location: field.value,
    error: fieldState.error,
    isLocating,
    problem,
    fillVenue,
    locate: () => startLocating(changeLocation),
    openPicker,
  };
}
