import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const modernPhysics: SampleTopic = {
  chapter: 'Modern Physics',
  name: 'Photons, atoms and nuclei',
  templates: [
    defineCalculation('simple', (pick) => {
      const [wavelength, work] = [pick(200, 248, 310, 400), pick(1.9, 2.1, 2.3, 2.5)];
      const energy = 1240 / wavelength;
      return {
        text: `Light of wavelength ${wavelength} nm falls on a metal of work function ${work} eV. Find the magnitude of the stopping potential, taking $hc=1240$ eV nm.`,
        answer: energy - work,
        unit: 'V',
        distractors: [energy, energy + work, work],
        explanation: tex`Each photon has $\frac{1240}{${wavelength}}=${energy}$ eV, so $eV_0=(${energy}-${work})$ eV.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [ion, z] = pick(['H', 1], ['He+', 2], ['Li^2+', 3], ['Be^3+', 4]);
      const [lower, upper] = pick([1, 2], [2, 4], [1, 4], [2, 3]);
      const scale = 13.6 * z * z;
      return {
        text: tex`Find the energy of the photon emitted when the electron in $\ce{${ion}}$ falls from $n=${upper}$ to $n=${lower}$. The ionisation energy of hydrogen is 13.6 eV.`,
        answer: scale * (1 / lower ** 2 - 1 / upper ** 2),
        unit: 'eV',
        distractors: [scale * (1 / lower - 1 / upper), scale / upper ** 2, scale / lower ** 2],
        explanation: tex`$E_n=-\frac{13.6Z^2}{n^2}$ eV with $Z=${z}$, so $\Delta E=13.6\times ${z * z}\left(\frac1{${lower ** 2}}-\frac1{${upper ** 2}}\right)$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [nucleons, before, after] = [pick(230, 236, 240), pick(7.5, 7.6), pick(8.4, 8.5)];
      const energy = nucleons * (after - before);
      return {
        text: `A nucleus of mass number ${nucleons}, with a binding energy of ${before} MeV per nucleon, splits into two equal fragments with ${after} MeV per nucleon. How much energy is released?`,
        answer: energy,
        unit: 'MeV',
        distractors: [energy / 2, energy * 2, after - before],
        explanation: tex`The energy released is the gain in total binding energy: $Q=${nucleons}(${after}-${before})$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [wavelength, root] = [pick(120, 180, 240, 300), pick(2, 3)];
      return {
        text: `A slow electron has a de Broglie wavelength of ${wavelength} pm. Find the wavelength when its kinetic energy is ${root ** 2} times as large.`,
        answer: wavelength / root,
        unit: 'pm',
        distractors: [wavelength / root ** 2, wavelength * root, wavelength],
        explanation: tex`$\lambda=\frac{h}{\sqrt{2mK}}$, so $\lambda=\frac{${wavelength}}{\sqrt{${root ** 2}}}$.`,
      };
    }),
    defineStatements('difficult', [
      [
        'A proton has a longer de Broglie wavelength than an alpha particle of the same kinetic energy.',
        true,
        tex`$\lambda=h/\sqrt{2mK}$, and the proton is lighter.`,
      ],
      [
        'The stopping potential doubles when the frequency of the incident light doubles.',
        false,
        tex`$eV_0=h\nu-\phi$, so it more than doubles.`,
      ],
      [
        'Nuclear density is nearly independent of mass number.',
        true,
        tex`$R\propto A^{1/3}$, so volume is proportional to mass.`,
      ],
      ['In the Bohr model the speed of the electron rises with $n$.', false, tex`$v\propto 1/n$.`],
      [
        'In the Bohr model the orbital period is proportional to $n^3$.',
        true,
        tex`$T=2\pi r/v$, with $r\propto n^2$ and $v\propto 1/n$.`,
      ],
    ]),
  ],
};
