import { useTranslation } from 'react-i18next';
import { IoBarChartOutline } from 'react-icons/io5';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { EmptyState } from '../../../components/common/States.jsx';
import { useFormat } from '../../../hooks/useFormat.js';

const SERIES = Object.entries({
  started: 'var(--accent-bright)',
  confirmed: 'var(--violet)',
  cancelled: 'var(--input-border)',
});

const AXIS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--text-secondary)', fontSize: 12 },
};

const TOOLTIP = {
  cursor: { fill: 'var(--fill)' },
  itemStyle: { color: 'var(--text)', padding: 0 },
  contentStyle: {
    background: 'var(--surface)',
    border: 'var(--line)',
    borderRadius: 'var(--radius-small)',
  },
};

const GroupsChart = ({ days }) => {
  const { t } = useTranslation('home');
  const format = useFormat();
  const totalOf = name => days.reduce((sum, day) => sum + day[name], 0);
  if (SERIES.every(([name]) => totalOf(name) === 0)) {
    return (
      <EmptyState
        icon={IoBarChartOutline}
        title={t('chart.empty')}
        body={t('chart.emptyBody')}
      />
    );
  }
  return (
    <>
      <dl className="chart-totals">
        {SERIES.map(([name, colour]) => (
          <div key={name} style={{ borderColor: colour }}>
            <dt className="caption">{t(`series.${name}`)}</dt>
            <dd>{format.number(totalOf(name))}</dd>
          </div>
        ))}
      </dl>
      <BarChart
        responsive
        width="100%"
        height={260}
        data={days}
        barGap={1}
        barCategoryGap="18%"
        aria-label={t('chart.title', { days: days.length })}
      >
        <CartesianGrid vertical={false} stroke="var(--hairline)" />
        <XAxis
          {...AXIS}
          dataKey="day"
          minTickGap={24}
          tickFormatter={day => format.time(day, 'shortDate')}
        />
        <YAxis {...AXIS} width="auto" allowDecimals={false} />
        <Tooltip
          {...TOOLTIP}
          labelFormatter={day => format.time(day, 'date')}
        />
        {SERIES.map(([name, colour]) => (
          <Bar
            key={name}
            dataKey={name}
            name={t(`series.${name}`)}
            fill={colour}
            radius={[3, 3, 0, 0]}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </>
  );
};

export default GroupsChart;
