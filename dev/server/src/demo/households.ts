/** Invented people: surname, parents, then each kid with their age at the start of the school year. */
export const households = `
Alvarez | Rosa, Daniel | Sofia f8, Mateo m4
Bennett | Claire | Owen m8
Chen | Amy, Josh Walker | Ruby f7, Theo m5, Max m2
Dubois | Marc, Elise | Zoë f8
Nguyen | Linh, Peter | Lily f7
Okafor | Ada, Sam | Micah m10, Grace f6
Núñez | Inés, Rafael | Lucía f9, Tomás m3
O’Brien | Siobhán, Seán | Finn m6, Maeve f6
Park | Mina, David | Eli m9
Abbott | Laura, Greg | Hazel f1
Adler | Naomi, Paul | Ezra m7, Talia f4
Baptiste | Mireille | Noah m10, Élodie f5
Barnes | Keisha, Andre | Jordan m8, Nia f3
Brooks | Megan, Tyler | Wyatt m2, Sadie f0
Calloway | June, Rhett | Beau m9
Castillo | Marisol, Hector | Camila f10, Diego m7, Luna f1
Clark | Beth, Aaron | Levi m5
Dawson | Erin | Piper f6
Delgado | Ana, Luis | Isabel f4, Nico m4
Edwards | Tasha, Will | Miles m1
Eriksson | Karin, Jonas | Astrid f9, Leo m6
Fisher | Dana, Cole | Emmett m3
Foster | Ruth | Caleb m10, Josie f8
García | Paloma, Iván | Valeria f7
Gray | Heather, Owen | Clara f2
Haddad | Rima, Elias | Maya f9, Karim m5
Harper | Jill, Doug | Mason m7
Hughes | Carys, Tom | Evie f3, Rhys m0
Ito | Yumi, Ken | Hana f6
Jackson | Monique, Terrell | Isaiah m10, Imani f7, Zion m2
Jensen | Kirsten, Erik | Freya f5
Kim | Soo-jin, Andrew | Ethan m8, Chloe f1
Kowalski | Agnieszka, Piotr | Zofia f9
Lambert | Renee, Chris | Jude m4
Lewis | Candace | Aria f3
Mbeki | Thandi, Sipho | Lwazi m6, Amara f2
McAllister | Fiona, Ross | Isla f10
Mendoza | Carmen, Joel Price | Gabriel m5, Elena f0
Morgan | Abby, Seth | Wren f7
Murphy | Colleen, Pat | Declan m9, Nora f5
Nelson | Kate, Brian | Henry m1
Olsen | Britt | Anders m8
Patel | Meera, Nikhil | Anika f6, Rohan m3
Petrov | Irina, Alexei | Misha m10
Quinn | Shannon, Miles | Tessa f4
Ramos | Teresa, Paolo | Bea f9, Marco m2
Reyes | Gloria | Santiago m7
Robinson | Denise, Carl | Naomi f10, Malachi m6
Sato | Emi, Jon Miller | Kai m5
Schäfer | Anja, Lukas | Greta f3, Felix m1
Silva | Beatriz, João | Davi m8
Sullivan | Erin, Mike | Molly f7, Jack m4
Tadesse | Selam, Dawit | Liya f9
Thompson | Alicia, Grant | Avery f5, Silas m0
Tran | Mai, Vincent | Oliver m6
Van der Berg | Lotte, Pieter | Sanne f10
Washington | Simone, Isaac | Josiah m9, Faith f4
Webb | Holly | Archer m2
Young | Melissa, Nate | Ivy f8
Zimmerman | Rachel, Kurt | Asher m7, Lydia f1`
  .trim()
  .split("\n")
  .map((line) => {
    const [last = "", parents = "", kids = ""] = line.split(" | ");
    return {
      last,
      parents: parents
        .split(", ")
        .map((name) => ({ first: name.split(" ")[0] ?? "", last: name.split(" ")[1] ?? last })),
      kids: kids.split(", ").map((kid) => {
        const [first = "", tail = ""] = kid.split(" ");
        return {
          first,
          last,
          gender: tail.startsWith("f") ? ("f" as const) : ("m" as const),
          age: Number(tail.slice(1)),
        };
      }),
    };
  });

export const careNotes: Record<string, { allergies?: string; specialNeeds?: string }> = {
  Sofia: { allergies: "Peanuts. EpiPen in her blue bag." },
  Mateo: { specialNeeds: "Headphones help during music." },
  Theo: { allergies: "Dairy" },
  Lily: { specialNeeds: "Hearing aid; seat her near the front." },
  Finn: { allergies: "Tree nuts, sesame" },
  Nia: { allergies: "Eggs" },
  Diego: {
    allergies: "Bee stings. Call Mom straight away.",
    specialNeeds: "Asthma. Inhaler is in his backpack.",
  },
  Ethan: { specialNeeds: "Autistic. Give him a five-minute warning before any change." },
  Greta: { allergies: "Gluten (celiac). Brings her own snack." },
  Isla: { specialNeeds: "Type 1 diabetes. She manages it herself; juice box if she feels low." },
  Henry: { allergies: "Strawberries" },
};
