import { formatSelection, type Benefit, type ExtraPay, type Schedule } from '../../job-terms';
import { formatPayRange } from '../../money';
import type * as english from '../en';

const PAY_WORDS = {
  from: 'Desde',
  upTo: 'Hasta',
  periods: { hour: 'por hora', day: 'por día', week: 'por semana', month: 'al mes', year: 'al año' },
};

const EXTRA_PAY_LABELS: Record<ExtraPay, string> = {
  tips: 'Propinas',
  bonus: 'Bonos',
  commission: 'Comisiones',
  overtime: 'Horas extra',
};

const SCHEDULE_LABELS: Record<Schedule, string> = {
  mornings: 'Mañanas',
  days: 'Turno de día',
  evenings: 'Tardes',
  nights: 'Noches',
  weekends: 'Fines de semana',
  flexible: 'Horario flexible',
};

const BENEFIT_LABELS: Record<Benefit, string> = {
  health_insurance: 'Seguro médico',
  dental_insurance: 'Seguro dental',
  vision_insurance: 'Seguro de la vista',
  paid_time_off: 'Días libres pagados',
  paid_sick_leave: 'Días de enfermedad pagados',
  retirement_plan: 'Plan de jubilación',
  free_meals: 'Comidas gratis',
  employee_discount: 'Descuento para empleados',
  paid_training: 'Capacitación pagada',
  commuter_benefits: 'Transporte o estacionamiento',
};

export const jobFacts: typeof english.jobFacts = {
  title: 'Puesto',
  pay: 'Sueldo',
  jobType: 'Tipo de empleo',
  schedule: 'Horario',
  benefits: 'Beneficios',
  location: 'Lugar',
  remote: 'Remoto',
  employmentTypes: {
    full_time: 'Tiempo completo',
    part_time: 'Medio tiempo',
    contract: 'Por contrato',
    temporary: 'Temporal',
  },
  formatPay(job) {
    const rangeText = formatPayRange(job, PAY_WORDS);
    const extraText = formatSelection(job.extraPay, EXTRA_PAY_LABELS, 'y');
    return rangeText && extraText ? `${rangeText} más ${extraText.toLowerCase()}` : (rangeText ?? extraText);
  },
  formatTerms: ({ extraPay, schedule, benefits, openingCount }) => ({
    extraPay: formatSelection(extraPay, EXTRA_PAY_LABELS, 'y'),
    schedule: formatSelection(schedule, SCHEDULE_LABELS, 'y'),
    benefits: formatSelection(benefits, BENEFIT_LABELS, 'y'),
    openingCount: openingCount > 1 ? `${openingCount} vacantes` : null,
  }),
};
