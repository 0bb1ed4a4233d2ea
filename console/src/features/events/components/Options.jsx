import { CATEGORIES } from '@genchi/domain/events';
import { REGIONS } from '@genchi/domain/prefectures';
import { useFormat } from '../../../hooks/useFormat.js';

export const AreaOptions = ({ none }) => {
  const format = useFormat();
  return (
    <>
      <option value="">{none}</option>
      {REGIONS.map(({ id, name, areas }) => (
        <optgroup key={id} label={name[format.language]}>
          {areas.map(area => (
            <option key={area} value={area}>
              {format.area(area)}
            </option>
          ))}
        </optgroup>
      ))}
    </>
  );
};

export const CategoryOptions = ({ none }) => {
  const format = useFormat();
  return (
    <>
      <option value="">{none}</option>
      {CATEGORIES.map(category => (
        <option key={category} value={category}>
          {format.category(category)}
        </option>
      ))}
    </>
  );
};
