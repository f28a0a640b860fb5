import { defineCalculation } from '../calculation.js';
import { drawBridge, drawResistorNetwork } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const currentElectricity: SampleTopic = {
  chapter: 'Current Electricity',
  name: 'DC circuits',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [upper, lower, parallel] = pick([6, 3, 2], [12, 4, 3], [12, 6, 4]);
      const [series, emf] = [pick(1, 2, 8), pick(12, 18, 24)];
      const current = emf / (series + parallel);
      return {
        text: `The battery in the circuit is ideal. Find the current in the ${upper} Ω resistor.\n\n${drawResistorNetwork(emf, series, upper, lower)}`,
        answer: (current * parallel) / upper,
        unit: 'A',
        distractors: [current, (current * parallel) / lower, current / 2],
        explanation: tex`The parallel pair is ${parallel} Ω, so the battery supplies $I=\frac{${emf}}{${series + parallel}}$ A. The ${upper} Ω branch takes the fraction $\frac{${lower}}{${upper + lower}}$ of it.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [p, q, r] = [pick(2, 4, 5), pick(6, 10, 20), pick(3, 8, 12)];
      return {
        text: `The galvanometer in the circuit shows no deflection. Find the resistance X.\n\n${drawBridge(p, q, r)}`,
        answer: (q * r) / p,
        unit: 'Ω',
        distractors: [(p * r) / q, (p * q) / r, q + r - p],
        explanation: tex`The bridge is balanced, so $\frac{${p}}{${q}}=\frac{${r}}{X}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [ohms, factor] = [pick(2, 4, 5, 8, 12), pick(1.5, 2, 3)];
      return {
        text: `A uniform wire of resistance ${ohms} Ω is drawn out uniformly to ${factor} times its length. Its density and resistivity do not change. Find its new resistance.`,
        answer: ohms * factor ** 2,
        unit: 'Ω',
        distractors: [ohms * factor, ohms, ohms * factor ** 3],
        explanation: tex`The volume $V$ is fixed, so $R=\frac{\rho L^2}{V}\propto L^2$ and $R=${ohms}\times ${factor}^2$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [count, emf, r] = [pick(2, 3, 4), pick(2, 6, 12), pick(0.5, 1.5)];
      const power = (count * emf ** 2) / (4 * r);
      return {
        text: `A battery has ${count} identical cells in parallel, each of emf ${emf} V and internal resistance ${r} Ω. Find the greatest power that it can deliver to a variable resistor.`,
        answer: power,
        unit: 'W',
        distractors: [power * 4, power / count, power * 2, power / 2],
        explanation: tex`The battery has emf $E$ and internal resistance $r/n$. The power is greatest when the load equals $r/n$: $P=\frac{nE^2}{4r}=\frac{${count}\times ${emf}^2}{4\times ${r}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [coil, milliamperes, volts] = [pick(20, 50, 100), pick(2, 5, 10), pick(5, 10)];
      const total = (volts * 1000) / milliamperes;
      return {
        text: `A ${coil} Ω galvanometer gives full-scale deflection at ${milliamperes} mA. What series resistance makes it a voltmeter of range ${volts} V?`,
        answer: total - coil,
        unit: 'Ω',
        distractors: [total, total + coil, total - 2 * coil],
        explanation: tex`The total resistance must be $V/I_g=${total}$ Ω, of which the coil supplies ${coil} Ω.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [first, second] = [pick(25, 40, 60), pick(100, 120, 200)];
      return {
        text: `Bulbs rated ${first} W and ${second} W, both at 220 V, are connected in series to 220 V. Taking their resistances as constant, find the total power.`,
        answer: (first * second) / (first + second),
        unit: 'W',
        distractors: [first + second, (first + second) / 2, second - first],
        explanation: tex`Each has $R=V^2/P$, and resistances in series add, so $\frac1P=\frac1{${first}}+\frac1{${second}}$.`,
      };
    }),
  ],
};
